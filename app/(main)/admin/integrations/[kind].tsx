export { IntegrationScreen as default } from '@/components/integrations/IntegrationScreen';
