export { AboutScreen as default } from '@/account/about-screen';
