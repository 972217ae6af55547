export { MapSection as default } from '@/trips/itinerary/map-section';
