import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { ProgressBar } from '@/components/dashboard/ProgressBar';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useCanChangeTarget } from '@/hooks/useCanChangeTarget';
import { useFormat } from '@/hooks/useFormat';
import { useCachedRecord } from '@/hooks/useRecords';
import type { Figures } from '@/services/api/targetsApi';
import type { Target } from '@/services/api/types';
import { joinParts } from '@/utils/text';

import { TargetAmountSheet } from './TargetAmountSheet';

export function TargetSummaryCard({ target, figures }: { target: Target; figures: Figures | undefined }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const name = useAssigneeName(target.territoryId);
  const canChange = useCanChangeTarget(target);
  const [isEditing, setIsEditing] = useState(false);
  const percent = figures?.percent ?? null;
  const parentName = useAssigneeName(useCachedRecord('targets', target.parentTargetId)?.territoryId);
  const details = joinParts(
    figures && t('targets.amountWon', { amount: formatMoney(figures.actual, target.currency) }),
    Boolean(figures?.excludedCount) && t('home.excluded', { count: figures?.excludedCount }),
    parentName && t('targets.partOf', { name: parentName }),
    !canChange && t('targets.setAbove'),
  );
  return (
    <>
      <Card onPress={canChange ? () => setIsEditing(true) : undefined}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text variant="meta" color="muted" numberOfLines={2}>
              {t('targets.nameTarget', { name })}
            </Text>
            <View className="flex-row items-center gap-2">
              <Text variant="title">{formatMoney(target.amount, target.currency)}</Text>
              {canChange && <Icon name="create-outline" size={18} color="blue" />}
            </View>
          </View>
          {figures && (
            <Pill
              tone="blue"
              label={
                percent === null
                  ? t('targets.noTarget')
                  : t('targets.percentWon', { percent: formatPercent(percent) })
              }
            />
          )}
        </View>
        <ProgressBar percent={percent} />
        {details !== '' && (
          <Text variant="meta" color="muted">
            {details}
          </Text>
        )}
      </Card>
      {isEditing && (
        <TargetAmountSheet
          territoryId={target.territoryId}
          period={target}
          target={target}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
