export { NewOpportunityScreen as default } from '@/components/opportunities/NewOpportunityScreen';
