export { AttractionFormScreen as default } from '@/trips/itinerary/attraction-form-screen';
