import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { openHandover } from '@/components/reassignment/HandoverOfferSheet';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useHandoverCounts } from '@/hooks/useHandover';
import { OWNED_ENTITIES, sumCounts } from '@/utils/reassignment';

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
      <View className="flex-row flex-wrap gap-y-2">
        {OWNED_ENTITIES.map((entity) => (
          <View key={entity} accessible className="w-1/2 pr-2">
            <Text variant="section">{formatNumber(counts[entity])}</Text>
            <Text variant="meta" color="muted">
              {t(`reassignment.handover.entities.${entity}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
