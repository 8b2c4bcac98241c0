export { SignedInLayout as default } from '@/src/features/shell/signed-in-layout';
