export { TripFormScreen as default } from '@/trips/trip-form-screen';
