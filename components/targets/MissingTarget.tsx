import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useAllRecords } from '@/hooks/useRecords';
import type { Target } from '@/services/api/types';
import { addPeriods, type Period } from '@/utils/periods';
import { findTarget } from '@/utils/targets';

import { SeparateTargetsCard } from './SeparateTargetsCard';
import { TargetAmountSheet } from './TargetAmountSheet';

function CopyButton({ source, period }: { source: Target; period: Period }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();
  const sourcePeriod = usePeriodNames().formatPeriod(source);
  const copying = useAction(async () => {
    await writeDirectly((api) => api.copyTarget(source.id, period.periodStart));
    showMessage(t('targets.copied', { period: sourcePeriod }));
  });
  return (
    <View className="-mt-7 mb-4 items-center gap-2 px-6">
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('targets.copyPeriod', {
          period: sourcePeriod,
          amount: formatMoney(source.amount, source.currency),
        })}
        isLoading={copying.isRunning}
        onPress={copying.run}
      />
      <Text variant="meta" color="muted">
        {t('targets.copyHint')}
      </Text>
    </View>
  );
}

export function MissingTarget({ territoryId, period }: { territoryId: string; period: Period }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodNames();
  const name = useAssigneeName(territoryId);
  const previousTarget = findTarget(useAllRecords('targets'), territoryId, addPeriods(period, -1));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollContent>
      <EmptyState
        icon="flag"
        tone="green"
        title={t('targets.emptyTitle', { period: formatPeriod(period) })}
        prompt={t('targets.emptyPrompt', { name })}
        action={{ label: t('targets.setTarget'), icon: 'add', onPress: () => setIsSheetOpen(true) }}
      />
      {previousTarget && <CopyButton source={previousTarget} period={period} />}
      <SeparateTargetsCard territoryId={territoryId} period={period} />
      {isSheetOpen && (
        <TargetAmountSheet territoryId={territoryId} period={period} onClose={() => setIsSheetOpen(false)} />
      )}
    </ScrollContent>
  );
}
