export { TrainingScreen as default } from '@/src/features/training/training-screen';
