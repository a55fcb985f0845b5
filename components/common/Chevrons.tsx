import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '@/hooks/useApp';
import { useScrollToSelection } from '@/hooks/useScrollToSelection';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useColors } from '@/theme/useColors';

import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH = 190;
const POINT_WIDTH = 9;
const CORNER_RADIUS = 10;

export interface ChevronItem<Value extends string> {
  value: Value;
  label: string;
  /** A count, a total or a time. */
  detail?: string;
}

interface ChevronsProps<Value extends string> {
  items: ChevronItem<Value>[];
  selectedValue: Value | null;
  /** Without it, the chevrons only show progress. */
  onSelect?: (value: Value) => void;
}

function buildChevronPath({ width, height }: LayoutRectangle, isFirst: boolean): string {
  const point = `H${width - POINT_WIDTH}L${width} ${height / 2}L${width - POINT_WIDTH} ${height}`;
  if (!isFirst) return `M0 0${point}H0L${POINT_WIDTH} ${height / 2}Z`;
  const radius = CORNER_RADIUS;
  return `M${radius} 0${point}H${radius}Q0 ${height} 0 ${height - radius}V${radius}Q0 0 ${radius} 0Z`;
}

interface ChevronProps extends ChevronItem<string> {
  isFirst: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** Undefined until the chevron has been measured. */
  layout: LayoutRectangle | undefined;
  onLayout: (value: string, event: LayoutChangeEvent) => void;
  onPress: () => void;
}

const Chevron = memoizePressable(function Chevron(props: ChevronProps) {
  const { value, label, detail, isFirst, isSelected, isDisabled, layout, onLayout, onPress } = props;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="tab"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ maxWidth: MAX_WIDTH * fontScale }}
      onLayout={(event) => onLayout(value, event)}
      className={`-mr-1.5 min-h-[46px] min-w-[72px] justify-center py-1 pr-5 ${isFirst ? 'pl-3' : 'pl-[19px]'}`}
    >
      {layout && (
        <Svg width={layout.width} height={layout.height} style={{ position: 'absolute', left: 0, top: 0 }}>
          <Path
            d={buildChevronPath(layout, isFirst)}
            fill={isSelected ? colors.primary : colors.heroBorder}
          />
        </Svg>
      )}
      <Text variant="pill" color="white" numberOfLines={1}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="meta" color="white" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
});

/** The hero's row of stages or statuses. */
export function Chevrons<Value extends string>({ items, selectedValue, onSelect }: ChevronsProps<Value>) {
  const { haptics } = useServices();
  const { scrollViewRef, layouts, recordLayout } = useScrollToSelection(selectedValue);
  const handleLayout = useStableCallback(recordLayout);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
    >
      <View role="tablist" className="flex-row pl-4 pr-5">
        {items.map((item, index) => (
          <Chevron
            key={item.value}
            {...item}
            isFirst={index === 0}
            isSelected={item.value === selectedValue}
            isDisabled={!onSelect}
            layout={layouts[item.value]}
            onLayout={handleLayout}
            onPress={() => {
              haptics.playSelection();
              onSelect?.(item.value);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}
