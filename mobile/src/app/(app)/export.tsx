export { ExportScreen as default } from '@/transfer/lazy-screens';
