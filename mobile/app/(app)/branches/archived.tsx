export { ArchivedScreen as default } from '@/src/features/branches/archived-screen';
