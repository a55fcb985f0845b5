import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/hooks/useApp';

import { Icon, type IconName } from './Icon';
import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  icon?: IconName;
  isOnHero?: boolean;
}

export const Chip = memoizePressable(function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isOnHero = false,
}: ChipProps) {
  const { haptics } = useServices();
  const idleClassName = isOnHero ? 'border-heroBorder bg-heroControl' : 'border-border bg-card';
  const color = isSelected || isOnHero ? 'white' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className="min-h-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-primary bg-primary' : idleClassName}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="metaStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One scrolling line of chips across the hero. */
export function HeroChips({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
    >
      <View className="flex-row gap-2 px-4">{children}</View>
    </ScrollView>
  );
}
