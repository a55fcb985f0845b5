import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import type { Opportunity } from '@/services/api/types';

import type { DragController } from './useBoardDrag';

interface DraggedCardProps {
  opportunity: Opportunity;
  position: DragController['cardPosition'];
  width: number;
}

/** The copy of a card that follows the finger, above every column. */
export function DraggedCard({ opportunity, position, width }: DraggedCardProps) {
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }, { rotate: '2deg' }],
  }));
  return (
    <Portal>
      <View testID="dragged-card" aria-hidden pointerEvents="none" className="flex-1 overflow-hidden">
        <Animated.View style={[{ width }, followStyle]}>
          <View className="rounded-card" style={{ boxShadow: '0 12px 28px rgba(11, 30, 61, 0.3)' }}>
            <OpportunityCard opportunity={opportunity} isStageHidden />
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}
