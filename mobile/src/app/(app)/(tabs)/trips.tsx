export { TripsScreen as default } from '@/trips/list/trips-screen';
