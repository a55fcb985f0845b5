export { ProfileScreen as default } from '@/components/more/ProfileScreen';
