export { ItineraryMapScreen as default } from '@/trips/itinerary/itinerary-map-screen';
