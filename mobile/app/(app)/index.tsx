export { RoleHomeScreen as default } from '@/src/features/home/home-screen';
