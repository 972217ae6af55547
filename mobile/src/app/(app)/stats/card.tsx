export { CardScreen as default } from '@/stats/card/card-screen';
