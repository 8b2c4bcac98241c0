export { BranchFormScreen as default } from '@/src/features/branches/branch-form-screen';
