export { OpportunityScreen as default } from '@/components/opportunities/OpportunityScreen';
