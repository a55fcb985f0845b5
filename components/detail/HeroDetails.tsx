import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

/** A line of HeroPill and HeroFact elements under a record's title. */
export function HeroFacts({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">{children}</View>;
}

export function HeroFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color="heroMuted" />
      <Text variant="meta" color="heroMuted" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export interface QuickAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The row of large buttons in a record's hero. A false entry is left out. */
export function QuickActions({ actions }: { actions: (QuickAction | false)[] }) {
  return (
    <View className="flex-row gap-2">
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onPress()}
            className="min-h-14 flex-1 items-center justify-center gap-1 rounded-input bg-heroControl px-1 py-2"
          >
            <Icon name={icon} color="white" />
            <Text variant="pill" color="white" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}
