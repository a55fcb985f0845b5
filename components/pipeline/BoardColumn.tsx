import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordList } from '@/components/common/RecordList';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePipelineList, type PipelineQuery } from '@/hooks/usePipeline';
import { useCompany } from '@/hooks/useRecords';
import type { Opportunity, Stage } from '@/services/api/types';
import type { StageTotal } from '@/utils/opportunityFilters';

import { DraggableCard } from './DraggableCard';
import type { DragController } from './useBoardDrag';

export const COLUMN_GUTTER = 6;

export function ColumnHeader({ stage, total }: { stage: Stage; total: StageTotal | undefined }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency } = useCompany();
  const count = total?.otherCurrencyCount ?? 0;
  return (
    <View className="px-2.5 pb-1 pt-3.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" role="heading" numberOfLines={1} className="shrink">
          {stage.name}
        </Text>
        {total && <Text color="muted">{formatMoney(total.amount, currency)}</Text>}
      </View>
      {count > 0 && (
        <Text variant="meta" color="muted">
          {t('opportunities.board.otherCurrencies', { count })}
        </Text>
      )}
    </View>
  );
}

interface ColumnCardsProps {
  stageId: string;
  query: PipelineQuery;
  /** Only the columns in and beside the viewport page through the server. */
  isNearViewport: boolean;
  controller: DragController;
  draggedId: string | undefined;
  onMove: (opportunity: Opportunity) => void;
}

export const ColumnCards = memo(function ColumnCards(props: ColumnCardsProps) {
  const { stageId, query, isNearViewport, controller, draggedId, onMove } = props;
  const { t } = useTranslation();
  const renderCard = useCallback(
    (opportunity: Opportunity) => (
      <DraggableCard {...{ opportunity, controller, onMove }} isDragged={opportunity.id === draggedId} />
    ),
    [controller, onMove, draggedId],
  );
  return (
    <RecordList
      list={usePipelineList(query, stageId, isNearViewport)}
      horizontalPadding={COLUMN_GUTTER}
      renderItem={renderCard}
      emptyState={{
        icon: 'file-tray',
        tone: 'slate',
        title: t('opportunities.board.emptyColumn'),
        prompt: t('opportunities.board.emptyColumnPrompt'),
      }}
    />
  );
});
