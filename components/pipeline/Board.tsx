import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DeferredMount } from '@/components/common/DeferredMount';
import type { PipelineQuery } from '@/hooks/usePipeline';
import { useStages } from '@/hooks/useStages';
import type { Opportunity, Stage } from '@/services/api/types';
import type { StageTotal } from '@/utils/opportunityFilters';

import { COLUMN_GUTTER, ColumnCards, ColumnHeader } from './BoardColumn';
import { DraggedCard } from './DraggedCard';
import { useBoardDrag } from './useBoardDrag';
import { useColumnScroll } from './useColumnScroll';

const NEXT_COLUMN_PREVIEW_WIDTH = 66;
const MAX_COLUMN_STRIDE = 360;

interface BoardProps {
  query: PipelineQuery;
  stageTotals: StageTotal[] | undefined;
  selectedStageId: string | null;
  onSelectStage: (stageId: string) => void;
  onDrop: (opportunity: Opportunity, stage: Stage) => void;
  onMove: (opportunity: Opportunity) => void;
}

/** One column per stage. The selected stage is the column at the left edge. */
export function Board({ query, stageTotals, selectedStageId, onSelectStage, onDrop, onMove }: BoardProps) {
  const stages = useStages();
  const boardWidth = useWindowDimensions().width;
  const columnStride = Math.min(boardWidth - NEXT_COLUMN_PREVIEW_WIDTH, MAX_COLUMN_STRIDE);
  const visibleIndex = Math.max(
    0,
    stages.findIndex(({ id }) => id === selectedStageId),
  );
  const geometry = { boardWidth, columnStride, columnCount: stages.length, visibleIndex };
  const { controller, drag } = useBoardDrag({
    geometry,
    onScrollTo: (index) => onSelectStage(stages[index].id),
    onDrop: (opportunity, index) => onDrop(opportunity, stages[index]),
  });

  const scrollProps = useColumnScroll(geometry, (index) => onSelectStage(stages[index].id));

  // A column mounts when it first comes near the viewport, and then stays, with its scroll position.
  const [mountedIds, setMountedIds] = useState<string[]>([]);
  const firstHiddenIndex = visibleIndex + Math.ceil(boardWidth / columnStride);
  const nearIds = stages.slice(Math.max(0, visibleIndex - 1), firstHiddenIndex + 1).map(({ id }) => id);
  if (nearIds.some((id) => !mountedIds.includes(id)))
    setMountedIds([...new Set([...mountedIds, ...nearIds])]);

  return (
    <>
      <ScrollView
        {...scrollProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={columnStride}
        decelerationRate="fast"
        disableIntervalMomentum
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingLeft: COLUMN_GUTTER,
          paddingRight: boardWidth - columnStride - COLUMN_GUTTER,
        }}
      >
        {stages.map((stage, index) => {
          const isTarget = drag?.target?.columnIndex === index && drag.opportunity.stageId !== stage.id;
          return (
            <View key={stage.id} role="group" aria-label={stage.name} style={{ width: columnStride }}>
              {isTarget && (
                <View className="absolute inset-x-0 inset-y-1.5 rounded-card border-2 border-dashed border-primary bg-blueTint" />
              )}
              <ColumnHeader stage={stage} total={stageTotals?.find(({ stageId }) => stageId === stage.id)} />
              {mountedIds.includes(stage.id) && (
                <DeferredMount isInViewport={index >= visibleIndex && index < firstHiddenIndex}>
                  <ColumnCards
                    {...{ query, controller, onMove }}
                    stageId={stage.id}
                    isNearViewport={nearIds.includes(stage.id)}
                    draggedId={drag?.opportunity.id}
                  />
                </DeferredMount>
              )}
            </View>
          );
        })}
      </ScrollView>
      {drag && (
        <DraggedCard
          opportunity={drag.opportunity}
          position={controller.cardPosition}
          width={columnStride - 2 * COLUMN_GUTTER}
        />
      )}
    </>
  );
}
