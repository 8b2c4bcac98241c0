export { InviteScreen as default } from '@/src/features/people/invite-screen';
