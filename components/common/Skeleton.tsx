import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { CARD_GAP } from '@/theme/tokens';

import { Card } from './Card';

/** Pulses its children, which are `bg-inset` blocks in the shape of the real layout. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: CARD_GAP }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function CardsSkeleton({ cardCount = 5 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-2.5">
            <View className="h-10 w-10 rounded-input bg-inset" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-pill bg-inset" />
              <View className="h-3 w-2/5 rounded-pill bg-inset" />
            </View>
          </View>
          <View className="h-8 rounded-inset bg-inset" />
        </Card>
      ))}
    </Skeleton>
  );
}
