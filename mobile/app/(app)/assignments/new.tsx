export { NewAssignmentScreen as default } from '@/src/features/assignments/assignment-form-screen';
