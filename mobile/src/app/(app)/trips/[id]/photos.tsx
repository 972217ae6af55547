export { PhotosSection as default } from '@/trips/detail/photos-section';
