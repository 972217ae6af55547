export { FlightFormScreen as default } from '@/flights/form/flight-form-screen';
