export { ChecklistsScreen as default } from '@/checklists/checklists-screen';
