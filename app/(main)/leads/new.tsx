export { NewLeadScreen as default } from '@/components/leads/NewLeadScreen';
