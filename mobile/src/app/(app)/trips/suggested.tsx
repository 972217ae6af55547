export { JourneysScreen as default } from '@/trips/list/journeys-screen';
