import { Circle, Path, Skia } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { Pie, PolarChart, type PieSliceData } from 'victory-native';

import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme/useColors';

import { CHART_ANIMATION } from './chartStyles';

export const RING_SIZE = 104;
const RING_WIDTH = 10;
const CHART_SIZE = { width: RING_SIZE, height: RING_SIZE };
const MAX_LARGE_TEXT_LENGTH = 5;

interface RingArcProps {
  slice: PieSliceData;
  fraction: SharedValue<number>;
  trackColor: string;
}

/** A stroke instead of a filled slice, so that the arc has round ends and animates on the UI thread. */
function RingArc({
  slice: { center, radius: outerRadius, startAngle, color },
  fraction,
  trackColor,
}: RingArcProps) {
  const radius = outerRadius - RING_WIDTH / 2;
  const path = useMemo(() => {
    const bounds = Skia.XYWHRect(center.x - radius, center.y - radius, radius * 2, radius * 2);
    return Skia.PathBuilder.Make().addArc(bounds, startAngle, 359.9).build();
  }, [center.x, center.y, radius, startAngle]);
  return (
    <>
      <Circle c={center} r={radius} color={trackColor} style="stroke" strokeWidth={RING_WIDTH} />
      <Path
        path={path}
        end={fraction}
        color={color}
        style="stroke"
        strokeWidth={RING_WIDTH}
        strokeCap="round"
      />
    </>
  );
}

/** `percent` is null when there is no target. */
export const ProgressRing = memo(function ProgressRing({ percent }: { percent: number | null }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const colors = useColors();
  const finalFraction = Math.min((percent ?? 0) / 100, 1);
  const fraction = useSharedValue(0);
  useEffect(() => fraction.set(withTiming(finalFraction, CHART_ANIMATION)), [fraction, finalFraction]);

  const text = percent === null ? t('targets.noTarget') : formatPercent(percent);
  const data = [{ label: text, value: 1, color: finalFraction === 1 ? colors.successBar : colors.primary }];
  const percentVariant = text.length > MAX_LARGE_TEXT_LENGTH ? 'section' : 'heading';
  return (
    <View
      accessible
      role="img"
      aria-label={percent === null ? text : t('home.ringLabel', { percent: text })}
      className="items-center justify-center"
      style={CHART_SIZE}
    >
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <PolarChart data={data} labelKey="label" valueKey="value" colorKey="color" explicitSize={CHART_SIZE}>
          <Pie.Chart startAngle={-90}>
            {({ slice }) => <RingArc slice={slice} fraction={fraction} trackColor={colors.border} />}
          </Pie.Chart>
        </PolarChart>
      </View>
      <Text
        variant={percent === null ? 'metaStrong' : percentVariant}
        color={percent === null ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.1}
        className="px-3 text-center"
      >
        {text}
      </Text>
    </View>
  );
});
