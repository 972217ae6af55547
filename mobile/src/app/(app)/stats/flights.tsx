export { GroupScreen as default } from '@/stats/group-screen';
