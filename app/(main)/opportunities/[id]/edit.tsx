export { EditOpportunityScreen as default } from '@/components/opportunities/EditOpportunityScreen';
