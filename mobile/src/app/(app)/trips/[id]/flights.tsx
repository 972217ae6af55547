export { FlightsSection as default } from '@/trips/detail/flights-section';
