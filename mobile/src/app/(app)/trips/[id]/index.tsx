export { ItinerarySection as default } from '@/trips/itinerary/itinerary-section';
