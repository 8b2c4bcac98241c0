export { NewBranchScreen as default } from '@/src/features/branches/branch-form-screen';
