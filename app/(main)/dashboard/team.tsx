export { TeamScreen as default } from '@/components/dashboard/TeamScreen';
