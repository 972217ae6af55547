export { ImportScreen as default } from '@/transfer/lazy-screens';
