import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { UnknownRouteScreen } from '@/components/navigation/UnknownRouteScreen';
import { useIntegrations } from '@/hooks/useIntegrations';

import { IntegrationForm } from './IntegrationForm';

export function IntegrationScreen() {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const { data: integrations, error, refetch } = useIntegrations();
  const integration = integrations?.find((candidate) => candidate.kind === kind);
  if (integration) return <IntegrationForm key={kind} integration={integration} />;
  if (integrations) return <UnknownRouteScreen />;
  return (
    <Screen>
      <Hero title={t('integrations.title')} />
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton cardCount={2} />}
      </ScrollContent>
    </Screen>
  );
}
