export { TimesScreen as default } from '@/src/features/clock/times-screen';
