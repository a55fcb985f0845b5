import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { useFormat } from '@/hooks/useFormat';
import { useCompany } from '@/hooks/useRecords';
import { useStageDays } from '@/hooks/useStageDays';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage } from '@/services/api/types';
import { getDayOfInstant } from '@/utils/dates';

interface StageChevronsProps {
  opportunity: Opportunity;
  onSelect?: (stage: Stage) => void;
}

/** The way to a win, with the days spent in each stage. For a lost opportunity, it ends in the lost stage. */
export function StageChevrons({ opportunity, onSelect }: StageChevronsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useCompany();
  const stages = useStages();
  const dayCounts = useStageDays(opportunity);
  const isLost = stages.find(({ id }) => id === opportunity.stageId)?.kind === 'lost';

  function describeStage({ id }: Stage): string {
    const isCurrent = id === opportunity.stageId;
    const count = dayCounts.get(id);
    if (isCurrent && opportunity.closedAt) return formatDate(getDayOfInstant(opportunity.closedAt, timeZone));
    if (count === undefined) return '–';
    if (count > 0) return t('opportunities.detail.days', { count });
    return t(isCurrent ? 'opportunities.detail.today' : 'opportunities.detail.underOneDay');
  }

  return (
    <Chevrons
      items={stages
        .filter(({ kind }) => kind !== (isLost ? 'won' : 'lost'))
        .map((stage) => ({ value: stage.id, label: stage.name, detail: describeStage(stage) }))}
      selectedValue={opportunity.stageId}
      onSelect={
        onSelect &&
        ((stageId) => stages.filter(({ id }) => id === stageId).forEach((stage) => onSelect(stage)))
      }
    />
  );
}
