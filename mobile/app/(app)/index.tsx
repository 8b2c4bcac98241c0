export { BranchListScreen as default } from '@/src/features/branches/branch-list-screen';
