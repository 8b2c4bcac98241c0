export { ShiftsScreen as default } from '@/src/features/shifts/shifts-screen';
