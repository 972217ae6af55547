export { ImportScreen as default } from '@/transfer/routes';
