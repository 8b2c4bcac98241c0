export { ComparisonScreen as default } from '@/src/features/performance/comparison-screen';
