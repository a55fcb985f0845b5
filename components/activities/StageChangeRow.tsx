import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { MOVE_STYLES } from '@/components/opportunities/moves/stageStyles';
import { useFormat } from '@/hooks/useFormat';
import { useUserName } from '@/hooks/useRecords';
import type { StageChange } from '@/services/api/types';
import { joinParts } from '@/utils/text';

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
      leading={<IconSquare {...MOVE_STYLES[toStageKind]} />}
      onPress={isOnOpportunity ? undefined : () => router.push(`/opportunities/${opportunityId}`)}
    />
  );
});
