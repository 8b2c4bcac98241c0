export { OwnShiftsScreen as default } from '@/src/features/shifts/own-shifts-screen';
