export { CountsScreen as default } from '@/src/features/traffic/counts-screen';
