import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { memoizePressable } from '@/components/common/memoizePressable';
import { useBottomOffset } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_BAR_HEIGHT } from '@/theme/tokens';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'leads', icon: 'people' },
  { name: 'customers', icon: 'business' },
  { name: 'pipeline', icon: 'wallet' },
  { name: 'more', icon: 'grid' },
] as const;

type TabButtonProps = (typeof TABS)[number] & { isSelected: boolean; onPress: () => void };

const TabButton = memoizePressable(function TabButton({ name, icon, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'blue' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-auto items-center justify-center gap-1"
    >
      <View
        className={`h-[30px] w-10 items-center justify-center rounded-inset ${isSelected ? 'bg-blueTint' : 'bg-transparent'}`}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const selectedName = state.routes[state.index].name;
  return (
    <View
      role="tablist"
      className="absolute left-3 right-3 flex-row rounded-tabBar border border-border bg-card px-1"
      style={{
        bottom: useBottomOffset(),
        height: TAB_BAR_HEIGHT,
        boxShadow: '0 6px 18px rgba(11, 30, 61, 0.14)',
      }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          isSelected={tab.name === selectedName}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}
