export { IntegrationsScreen as default } from '@/components/integrations/IntegrationsScreen';
