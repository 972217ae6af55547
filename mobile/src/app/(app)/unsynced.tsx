export { UnsyncedScreen as default } from '@/account/unsynced-screen';
