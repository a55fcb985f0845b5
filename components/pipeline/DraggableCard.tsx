import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import type { Opportunity } from '@/services/api/types';
import { canMoveOpportunity } from '@/utils/stageRules';

import type { DragController } from './useBoardDrag';

const LONG_PRESS_MS = 350;
// The card's own long press comes first and does nothing, so that ending a drag never counts as a tap.
const TAP_SUPPRESSION = { longPressDelayMs: LONG_PRESS_MS - 100, onLongPress: () => undefined };
// A finger that only rests on a card near an edge must not move it.
const MIN_DRAG_DISTANCE = 12;

interface DraggableCardProps {
  opportunity: Opportunity;
  controller: DragController;
  isDragged: boolean;
  onMove: (opportunity: Opportunity) => void;
}

/** A board card. It drags only after a long press, so scrolling never moves it. */
export const DraggableCard = memo(function DraggableCard(props: DraggableCardProps) {
  const { opportunity, controller, isDragged, onMove } = props;
  const isEnabled = canMoveOpportunity(useCurrentUser(), opportunity, useCompany().timeZone);
  const gripOffset = useSharedValue({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);

  const gesture = useMemo(() => {
    const { cardPosition, start, movePointer, end } = controller;
    const startDrag = () => start(opportunity);
    return Gesture.Pan()
      .enabled(isEnabled)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ x, y, absoluteX, absoluteY }) => {
        gripOffset.set({ x, y });
        hasMoved.set(false);
        cardPosition.set({ x: absoluteX - x, y: absoluteY - y });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteX, absoluteY, translationX }) => {
        cardPosition.set({ x: absoluteX - gripOffset.get().x, y: absoluteY - gripOffset.get().y });
        if (Math.abs(translationX) >= MIN_DRAG_DISTANCE) hasMoved.set(true);
        if (hasMoved.get()) scheduleOnRN(movePointer, absoluteX);
      })
      .onEnd(({ absoluteX }, isCompleted) => {
        if (hasMoved.get()) scheduleOnRN(movePointer, absoluteX);
        scheduleOnRN(end, isCompleted);
      });
  }, [controller, opportunity, isEnabled, gripOffset, hasMoved]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={{ opacity: isDragged ? 0.35 : 1 }}>
        <OpportunityCard opportunity={opportunity} isStageHidden onMove={onMove} {...TAP_SUPPRESSION} />
      </View>
    </GestureDetector>
  );
});
