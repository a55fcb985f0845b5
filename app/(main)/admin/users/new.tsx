export { InviteUserScreen as default } from '@/components/users/InviteUserScreen';
