export { LeaveScreen as default } from '@/src/features/leave/leave-screen';
