export { FileScreen as default } from '@/documents/viewer/file-screen';
