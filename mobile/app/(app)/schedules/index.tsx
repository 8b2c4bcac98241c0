export { ScheduleListScreen as default } from '@/src/features/plans/schedule-list-screen';
