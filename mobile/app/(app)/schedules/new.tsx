export { NewScheduleScreen as default } from '@/src/features/plans/schedule-form-screen';
