export { EditIssueScreen as default } from '@/src/features/issues/issue-form-screen';
