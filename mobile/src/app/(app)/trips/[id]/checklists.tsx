export { ChecklistsSection as default } from '@/trips/detail/checklists-section';
