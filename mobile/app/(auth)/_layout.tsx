export { SignedOutLayout as default } from '@/src/features/shell/signed-out-layout';
