export { SignUpScreen as default } from '@/src/features/accounts/sign-up-screen';
