export { HoursScreen as default } from '@/src/features/branches/hours-screen';
