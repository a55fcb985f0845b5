import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { IconSquare } from '@/components/common/IconSquare';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { useErrorText } from '@/hooks/useErrorText';
import type { Figure } from '@/hooks/useFigure';
import { isRefusal } from '@/services/api/ApiError';

import { RING_SIZE } from './ProgressRing';

export function ProgressSkeleton() {
  return (
    <Skeleton>
      <Card>
        <View className="flex-row items-center gap-4">
          <View
            className="rounded-full border-[10px] border-inset"
            style={{ width: RING_SIZE, height: RING_SIZE }}
          />
          <View className="flex-1 gap-2.5">
            <View className="h-3 w-2/5 rounded-pill bg-inset" />
            <View className="h-6 w-3/5 rounded-pill bg-inset" />
            <View className="h-3 w-4/5 rounded-pill bg-inset" />
          </View>
        </View>
        <View className="h-14 rounded-inset bg-inset" />
      </Card>
    </Skeleton>
  );
}

/** Stands in for a figure that has no stored copy: a skeleton, or why it did not load. */
export function FigurePlaceholder({ figure: { error, refetch } }: { figure: Figure<unknown> }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  if (!error) return <ProgressSkeleton />;
  if (isRefusal(error)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <Card>
      <Row
        leading={<IconSquare icon="cloud-offline" tone="amber" />}
        title={t('errors.loadFailedTitle')}
        subtitle={describeError(error)}
        subtitleLines={2}
        action={<LinkButton label={t('common.retry')} onPress={refetch} />}
      />
    </Card>
  );
}
