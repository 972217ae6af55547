export { StopFormScreen as default } from '@/trips/itinerary/stop-form-screen';
