export { EditLeadScreen as default } from '@/components/leads/EditLeadScreen';
