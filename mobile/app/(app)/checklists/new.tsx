export { NewChecklistScreen as default } from '@/src/features/checklists/checklist-form-screen';
