import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { IconSquare } from '@/components/common/IconSquare';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { Integration } from '@/services/api/integrationsApi';

import { INTEGRATION_ICONS } from './integrationIcons';
import { IntegrationStatus } from './IntegrationStatus';

function IntegrationCard({ integration }: { integration: Integration }) {
  const { t } = useTranslation();
  const { kind, enabled, lastCheckOk } = integration;
  return (
    <Card onPress={() => router.push(`/admin/integrations/${kind}`)}>
      <Row
        title={t(`integrations.kinds.${kind}.title`)}
        subtitle={t(`integrations.kinds.${kind}.summary`)}
        subtitleLines={2}
        leading={<IconSquare {...INTEGRATION_ICONS[kind]} />}
        trailing={
          <Pill
            label={t(enabled ? 'integrations.on' : 'integrations.off')}
            tone={enabled ? 'green' : 'slate'}
          />
        }
      />
      <IntegrationStatus integration={integration} hasMessage={lastCheckOk === false} />
    </Card>
  );
}

function IntegrationCards() {
  const { t } = useTranslation();
  const figure = useIntegrations();
  if (!figure.data) {
    return figure.error ? (
      <ErrorState error={figure.error} onRetry={figure.refetch} />
    ) : (
      <CardsSkeleton cardCount={4} />
    );
  }
  return (
    <>
      <LastUpdatedBanner figure={figure} />
      {figure.data.map((integration) => (
        <IntegrationCard key={integration.kind} integration={integration} />
      ))}
      <Card onPress={() => router.push('/admin/integrations/inbound')}>
        <Row
          title={t('integrations.inbound.title')}
          subtitle={t('integrations.inbound.summary')}
          leading={<IconSquare {...INTEGRATION_ICONS.inbound} />}
          hasChevron
        />
      </Card>
    </>
  );
}

export function IntegrationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={t('integrations.title')} subtitle={t('integrations.subtitle')} />
      <ScrollContent>
        <IntegrationCards />
      </ScrollContent>
    </Screen>
  );
}
