import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ColorName } from '@/theme/tokens';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

const STAT_CLASS_NAME = 'min-w-[88px] grow justify-center';

/** Figures side by side, each above its label. They wrap rather than clip. */
export function Stats({ stats }: { stats: Stat[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {stats.map(({ label, value, color, onPress }) => {
        const content = (
          <>
            <Text variant="section" color={color}>
              {value}
            </Text>
            <Text variant="meta" color="muted">
              {label}
            </Text>
          </>
        );
        const accessibilityLabel = `${label}: ${value}`;
        return onPress ? (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            className={`min-h-11 ${STAT_CLASS_NAME}`}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible aria-label={accessibilityLabel} className={STAT_CLASS_NAME}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
