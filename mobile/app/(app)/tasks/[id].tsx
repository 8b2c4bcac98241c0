export { TaskScreen as default } from '@/src/features/tasks/task-screen';
