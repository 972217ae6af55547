export { FlightScreen as default } from '@/flights/flight-screen';
