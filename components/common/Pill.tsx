import { memo } from 'react';
import { View } from 'react-native';

import { DARK_COLORS, type Tone } from '@/theme/tokens';
import { ColorsContext, useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Pill = memo(function Pill({ label, tone, icon }: PillProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-pill px-2 py-[3px]"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="pill" color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});

/** The hero is dark in both schemes. */
export function HeroPill(props: PillProps) {
  return (
    <ColorsContext value={DARK_COLORS}>
      <Pill {...props} />
    </ColorsContext>
  );
}
