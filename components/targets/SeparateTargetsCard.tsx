import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { openTargets } from '@/components/dashboard/dashboardRoutes';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords } from '@/hooks/useRecords';
import type { Target } from '@/services/api/types';
import { isSamePeriod, type Period } from '@/utils/periods';
import { getSubtreeIds } from '@/utils/scope';
import { compareNewestFirst } from '@/utils/sorting';
import { getAssigneeId } from '@/utils/targets';

function SeparateTargetRow({ target }: { target: Target }) {
  const { formatMoney } = useFormat();
  return (
    <Row
      hasChevron
      title={useAssigneeName(getAssigneeId(target))}
      trailing={<Text variant="label">{formatMoney(target.amount, target.currency)}</Text>}
      onPress={() =>
        target.ownerUserId ? router.push(`/targets/${target.id}`) : openTargets(target.territoryId, target)
      }
    />
  );
}

/** Targets below a territory that are not part of its split, which would otherwise be out of sight. */
export function SeparateTargetsCard({ territoryId, period }: { territoryId: string; period: Period }) {
  const { t } = useTranslation();
  const subtreeIds = getSubtreeIds(useAllRecords('territories'), [territoryId]);
  const targets = useAllRecords('targets').filter(
    (target) =>
      target.parentTargetId === null &&
      isSamePeriod(target, period) &&
      subtreeIds.has(target.territoryId) &&
      getAssigneeId(target) !== territoryId,
  );
  if (targets.length === 0) return null;
  return (
    <Card title={t('targets.otherTargets')}>
      {targets.sort(compareNewestFirst).map((target) => (
        <SeparateTargetRow key={target.id} target={target} />
      ))}
    </Card>
  );
}
