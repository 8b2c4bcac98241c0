export { ComparisonScreen as default } from '@/src/features/traffic/comparison-screen';
