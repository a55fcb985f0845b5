export { EditUserScreen as default } from '@/components/users/EditUserScreen';
