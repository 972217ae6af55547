export { TemplateScreen as default } from '@/checklists/template-screen';
