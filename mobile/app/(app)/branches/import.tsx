export { ImportScreen as default } from '@/src/features/branches/import-screen';
