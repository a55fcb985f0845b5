import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { StageChange } from '@/services/api/types';
import { joinParts } from '@/utils/text';

const ICONS_BY_STAGE_KIND = {
  open: { icon: 'arrow-forward', tone: 'amber' },
  won: { icon: 'trophy', tone: 'green' },
  lost: { icon: 'close', tone: 'red' },
} as const;

interface StageChangeRowProps {
  stageChange: StageChange;
  /** On its own opportunity, the row names who moved it and leads nowhere. */
  isOnOpportunity: boolean;
}

export const StageChangeRow = memo(function StageChangeRow({
  stageChange,
  isOnOpportunity,
}: StageChangeRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { toStageKind, toStageName, amount, currency, opportunityId } = stageChange;
  const moverName = useUserName(stageChange.ownerId);
  return (
    <Row
      title={
        toStageKind === 'won' && amount
          ? t('activities.won', { amount: formatMoney(amount, currency) })
          : t('activities.movedTo', { stage: toStageName })
      }
      subtitle={joinParts(
        formatDay(stageChange.occurredAt),
        isOnOpportunity ? moverName : stageChange.opportunityTitle,
      )}
      leading={<IconSquare {...ICONS_BY_STAGE_KIND[toStageKind]} />}
      onPress={isOnOpportunity ? undefined : () => router.push(`/opportunities/${opportunityId}`)}
    />
  );
});
