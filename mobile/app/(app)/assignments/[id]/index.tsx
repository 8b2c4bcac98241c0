export { TrackingScreen as default } from '@/src/features/assignments/tracking-screen';
