import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Hero } from '@/components/common/Hero';
import { Screen } from '@/components/common/Screen';

export function UnknownRouteScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title="Quotaline" />
      <EmptyState
        icon="compass"
        tone="slate"
        title={t('errors.notFoundTitle')}
        prompt={t('errors.unknownPage')}
        action={{ label: t('errors.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
