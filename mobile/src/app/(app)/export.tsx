export { ExportScreen as default } from '@/transfer/routes';
