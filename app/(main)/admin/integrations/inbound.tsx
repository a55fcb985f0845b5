export { InboundLeadsScreen as default } from '@/components/integrations/InboundLeadsScreen';
