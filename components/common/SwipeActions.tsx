import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '@/hooks/useApp';
import type { Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onSwipe: () => void;
}

interface SwipeActionsProps {
  /** FlashList recycles rows, so the swipe resets when this changes. */
  recordId: string;
  /** Revealed on the left by a swipe to the right. */
  leftAction?: SwipeAction;
  rightAction?: SwipeAction;
  children: ReactNode;
}

function ActionPanel({ action: { label, icon, tone } }: { action: SwipeAction }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      className="w-24 items-center justify-center gap-1 rounded-card"
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={22} color={tone} />
      <Text variant="pill" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** A swipe is a shortcut: each action must also have a button. */
export function SwipeActions({ recordId, leftAction, rightAction, children }: SwipeActionsProps) {
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  function handleOpen(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    haptics.playSelection();
    (direction === SwipeDirection.RIGHT ? leftAction : rightAction)?.onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leftAction && (() => <ActionPanel action={leftAction} />)}
      renderRightActions={rightAction && (() => <ActionPanel action={rightAction} />)}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
