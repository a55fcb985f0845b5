import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  Easing,
  type SharedValue,
} from 'react-native-reanimated';

import { IconSquare } from '@/components/common/IconSquare';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCachedRecord } from '@/hooks/useRecords';
import { DARK_COLORS, STAGE_BAR_COLORS } from '@/theme/tokens';
import { ColorsContext, useColors } from '@/theme/useColors';

const DURATION_MS = 2400;
const CONFETTI_COUNT = 36;
// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE = 2.399963;

function Confetti({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { primary, successBar } = useColors();
  const palette = [primary, successBar, ...STAGE_BAR_COLORS];
  const angle = index * GOLDEN_ANGLE;
  const distance = 150 + (index % 5) * 32;
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 5;
    return {
      opacity: interpolate(time, [0.7, 1], [1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * burst },
        { translateY: Math.sin(angle) * distance * burst + 180 * time ** 2 },
        { rotate: `${angle + time * 12}rad` },
      ],
    };
  });
  const backgroundColor = palette[index % palette.length];
  return <Animated.View style={[styles.confetti, { backgroundColor }, flightStyle]} />;
}

/** Shows for a moment above the screen, which stays usable. */
export function WinCelebration({ opportunityId, onEnd }: { opportunityId: string; onEnd: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const opportunity = useCachedRecord('opportunities', opportunityId);
  const { scrim } = useColors();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const headline = t('opportunities.move.celebration');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timer);
  }, [headline, progress, onEnd]);

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.9, 1], [0, 1, 1, 0]),
  }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.08, 0.14, 1], [0.6, 1.06, 1, 1]) }],
  }));

  return (
    <Portal>
      <View pointerEvents="none" className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, !isMotionReduced && scrimStyle]}
        />
        {!isMotionReduced &&
          Array.from({ length: CONFETTI_COUNT }, (_, index) => (
            <Confetti key={index} index={index} progress={progress} />
          ))}
        <Animated.View style={isMotionReduced ? undefined : cardStyle}>
          <View className="w-64 items-center gap-1 rounded-sheet border border-heroBorder bg-hero p-6">
            <ColorsContext value={DARK_COLORS}>
              <IconSquare icon="trophy" tone="green" size={64} />
            </ColorsContext>
            <Text variant="section" color="white" className="mt-2">
              {headline}
            </Text>
            {opportunity?.amount && (
              <Text variant="display" color="white" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(opportunity.amount, opportunity.currency)}
              </Text>
            )}
            <Text variant="meta" color="heroMuted" numberOfLines={1}>
              {opportunity?.customerName}
            </Text>
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
