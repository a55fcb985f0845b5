import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFooter } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Integration } from '@/services/api/integrationsApi';

/** The result and time of the last test, routing attempt or poll. */
export function IntegrationStatus({
  integration,
  hasMessage,
}: {
  integration: Integration;
  hasMessage: boolean;
}) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { config, lastStatus, lastCheckOk, lastCheckedAt } = integration;
  if (!lastCheckedAt) {
    const isBlank = Object.keys(config).length === 0;
    return (
      <CardFooter
        icon="ellipse-outline"
        text={t(isBlank ? 'integrations.notSetUp' : 'integrations.notTested')}
      />
    );
  }
  return (
    <View className="rounded-inset bg-inset">
      <CardFooter
        icon={lastCheckOk ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        color={lastCheckOk ? 'green' : 'red'}
        text={t(lastCheckOk ? 'integrations.testPassed' : 'integrations.testFailed')}
        trailing={
          <Text variant="meta" color="muted">
            {formatTimeAgo(lastCheckedAt)}
          </Text>
        }
      />
      {hasMessage && (
        <Text variant="meta" color="muted" className="pb-2 pl-[30px] pr-2.5">
          {lastStatus}
        </Text>
      )}
    </View>
  );
}
