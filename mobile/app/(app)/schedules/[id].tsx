export { EditScheduleScreen as default } from '@/src/features/plans/schedule-form-screen';
