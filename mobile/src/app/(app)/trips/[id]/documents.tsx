export { DocumentsSection as default } from '@/trips/detail/documents-section';
