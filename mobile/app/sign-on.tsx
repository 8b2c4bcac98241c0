export { SignOnScreen as default } from '@/src/features/accounts/sign-on-screen';
