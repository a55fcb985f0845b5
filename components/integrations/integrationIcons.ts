import type { IconName } from '@/components/common/Icon';
import type { IntegrationKind } from '@/services/api/integrationsApi';
import type { Tone } from '@/theme/tokens';

export const INTEGRATION_ICONS: Record<IntegrationKind | 'inbound', { icon: IconName; tone: Tone }> = {
  workflow: { icon: 'git-network', tone: 'blue' },
  office: { icon: 'mail', tone: 'violet' },
  analytics: { icon: 'bar-chart', tone: 'green' },
  oa: { icon: 'receipt', tone: 'amber' },
  inbound: { icon: 'globe', tone: 'blue' },
};
