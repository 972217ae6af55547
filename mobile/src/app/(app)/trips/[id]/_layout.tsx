export { TripLayout as default } from '@/trips/detail/trip-layout';
