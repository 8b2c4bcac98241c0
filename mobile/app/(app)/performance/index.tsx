export { PerformanceScreen as default } from '@/src/features/performance/performance-screen';
