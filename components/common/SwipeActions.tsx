import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useApp';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const PANEL_WIDTH = 96;
const ACTIVATION_DISTANCE = 10;
/** A flick adds the distance that its velocity covers in this time. */
const FLICK_DURATION_SECONDS = 0.05;
const RETURN_ANIMATION = { duration: 180 };

type Side = 'left' | 'right';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onSwipe: () => void;
}

interface SwipeActionsProps {
  /** FlashList recycles rows, so a swipe does nothing when this changes before the finger lifts. */
  recordId: string;
  /** Revealed on the left by a swipe to the right. */
  leftAction?: SwipeAction;
  rightAction?: SwipeAction;
  children: ReactNode;
}

function ActionPanel({ action: { label, icon, tone }, side }: { action: SwipeAction; side: Side }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      className="absolute inset-y-0 items-center justify-center gap-1 rounded-card"
      style={{ backgroundColor, width: PANEL_WIDTH, [side]: 0 }}
    >
      <Icon name={icon} size={22} color={tone} />
      <Text variant="pill" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/**
 * A swipe is a shortcut: each action must also have a button.
 * Gesture Handler's Swipeable would give every row two gestures, six animated views and nine shared values.
 */
export function SwipeActions({ recordId, leftAction, rightAction, children }: SwipeActionsProps) {
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiping = swipedId === recordId;
  const minOffset = rightAction ? -PANEL_WIDTH : 0;
  const maxOffset = leftAction ? PANEL_WIDTH : 0;

  const showPanels = useStableCallback(() => setSwipedId(recordId));
  const runAction = useStableCallback((side: Side) => {
    if (swipedId !== null && !isSwiping) return;
    haptics.playSelection();
    (side === 'left' ? leftAction : rightAction)?.onSwipe();
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(showPanels))
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, minOffset, maxOffset)))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = clamp(translationX + velocityX * FLICK_DURATION_SECONDS, minOffset, maxOffset);
          if (isCompleted && Math.abs(distance) > PANEL_WIDTH / 2)
            scheduleOnRN(runAction, distance > 0 ? 'left' : 'right');
          offset.set(
            withTiming(0, RETURN_ANIMATION, (isFinished) => {
              if (isFinished) scheduleOnRN(setSwipedId, null);
            }),
          );
        }),
    [offset, minOffset, maxOffset, showPanels, runAction],
  );
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isSwiping && leftAction && <ActionPanel action={leftAction} side="left" />}
        {isSwiping && rightAction && <ActionPanel action={rightAction} side="right" />}
        <Animated.View pointerEvents={isSwiping ? 'box-only' : 'auto'} style={slideStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
