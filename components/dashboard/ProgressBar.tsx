import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { CHART_ANIMATION } from './chartStyles';

export const BAR_HEIGHT = 8;

/** A bar without a canvas, for long lists and form rows. The text beside it carries the figure. */
export function ProgressBar({ percent, color = 'primary' }: { percent: number | null; color?: ColorName }) {
  const finalWidth = Math.min(percent ?? 0, 100);
  const width = useSharedValue(finalWidth);
  useEffect(() => width.set(withTiming(finalWidth, CHART_ANIMATION)), [width, finalWidth]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  const style = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: useColors()[color] };
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-border">
      <Animated.View style={[style, widthStyle]} />
    </View>
  );
}
