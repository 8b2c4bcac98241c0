export { AssignmentListScreen as default } from '@/src/features/assignments/assignment-list-screen';
