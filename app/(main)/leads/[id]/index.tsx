export { LeadScreen as default } from '@/components/leads/detail/LeadScreen';
