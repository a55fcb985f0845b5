export { PersonScreen as default } from '@/components/dashboard/PersonScreen';
