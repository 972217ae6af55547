export { PhotoScreen as default } from '@/photos/viewer/photo-screen';
