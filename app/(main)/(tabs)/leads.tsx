export { LeadsScreen as default } from '@/components/leads/list/LeadsScreen';
