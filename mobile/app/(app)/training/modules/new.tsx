export { NewModuleScreen as default } from '@/src/features/training/module-form-screen';
