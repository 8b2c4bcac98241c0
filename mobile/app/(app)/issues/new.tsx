export { NewIssueScreen as default } from '@/src/features/issues/issue-form-screen';
