export { RouteScreen as default } from '@/flights/route-screen';
