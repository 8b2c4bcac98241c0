export { IssueListScreen as default } from '@/src/features/issues/issue-list-screen';
