export { ClosureScreen as default } from '@/src/features/branches/closure-screen';
