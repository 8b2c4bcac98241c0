export { ChecklistListScreen as default } from '@/src/features/checklists/checklist-list-screen';
