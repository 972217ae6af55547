export { AddPhotosScreen as default } from '@/photos/add/add-photos-screen';
