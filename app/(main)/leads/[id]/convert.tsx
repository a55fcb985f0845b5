export { ConvertLeadScreen as default } from '@/components/leads/convert/ConvertLeadScreen';
