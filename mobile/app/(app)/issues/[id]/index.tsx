export { IssueScreen as default } from '@/src/features/issues/issue-screen';
