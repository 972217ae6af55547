export { DocumentFormScreen as default } from '@/documents/form/document-form-screen';
