import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Stats } from '@/components/detail/Stats';
import { openHandover } from '@/components/reassignment/HandoverOfferSheet';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useHandoverCounts } from '@/hooks/useHandover';
import type { OwnedEntity } from '@/services/api/teamApi';
import { sumCounts } from '@/utils/reassignment';

const COLUMNS: OwnedEntity[][] = [
  ['customers', 'opportunities'],
  ['leads', 'activities'],
];

/** What a handover of this user would move. */
export function OpenWorkCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { describeError } = useErrorText();
  const { data: counts, error, refetch } = useHandoverCounts(userId);
  const title = t('users.openWork');

  if (!counts) {
    return (
      <Card title={title} action={error ? <LinkButton label={t('common.retry')} onPress={refetch} /> : null}>
        {error ? (
          <Text color="muted">{describeError(error)}</Text>
        ) : (
          <Skeleton>
            <View className="h-[88px] rounded-inset bg-inset" />
          </Skeleton>
        )}
      </Card>
    );
  }
  const handoverLink = (
    <LinkButton label={t('reassignment.handover.submit')} onPress={() => openHandover(userId)} />
  );
  return (
    <Card title={title} action={sumCounts(counts) > 0 && handoverLink}>
      <View className="flex-row gap-3">
        {COLUMNS.map((entities) => (
          <View key={entities[0]} className="flex-1 gap-2">
            {entities.map((entity) => (
              <Stats
                key={entity}
                stats={[
                  {
                    label: t(`reassignment.handover.entities.${entity}`),
                    value: formatNumber(counts[entity]),
                  },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
