import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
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

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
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
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'blue' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-auto items-center justify-center gap-1"
          >
            <View
              className={`h-[30px] w-10 items-center justify-center rounded-inset ${isSelected ? 'bg-blueTint' : 'bg-transparent'}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
