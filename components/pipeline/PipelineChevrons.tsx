import { useTranslation } from 'react-i18next';

import { Chevrons } from '@/components/common/Chevrons';
import { useFormat } from '@/hooks/useFormat';
import { useCompany } from '@/hooks/useRecords';
import { useStages } from '@/hooks/useStages';
import { sumOpenStages, type StageTotal } from '@/utils/opportunityFilters';
import { joinParts } from '@/utils/text';

const ALL_OPEN_STAGES = 'open';

interface PipelineChevronsProps {
  stageTotals: StageTotal[] | undefined;
  /** Null selects all open stages. */
  selectedStageId: string | null;
  hasOpenChevron: boolean;
  onSelect: (stageId: string | null) => void;
}

export function PipelineChevrons({
  stageTotals,
  selectedStageId,
  hasOpenChevron,
  onSelect,
}: PipelineChevronsProps) {
  const { t } = useTranslation();
  const { formatNumber, formatCompactMoney } = useFormat();
  const { currency } = useCompany();
  const stages = useStages();
  if (stages.length === 0) return null;

  const describeTotal = (total?: Pick<StageTotal, 'count' | 'amount'>) =>
    total
      ? joinParts(formatNumber(total.count), total.count > 0 && formatCompactMoney(total.amount, currency))
      : '–';
  const openItem = {
    value: ALL_OPEN_STAGES,
    label: t('opportunities.board.open'),
    detail: describeTotal(stageTotals && sumOpenStages(stageTotals, stages)),
  };
  const stageItems = stages.map(({ id, name }) => ({
    value: id,
    label: name,
    detail: describeTotal(stageTotals?.find(({ stageId }) => stageId === id)),
  }));
  return (
    <Chevrons
      items={hasOpenChevron ? [openItem, ...stageItems] : stageItems}
      selectedValue={selectedStageId ?? ALL_OPEN_STAGES}
      onSelect={(value) => onSelect(value === ALL_OPEN_STAGES ? null : value)}
    />
  );
}
