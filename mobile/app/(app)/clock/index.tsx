export { ClockScreen as default } from '@/src/features/clock/clock-screen';
