import { memo } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';

export const IconSquare = memo(function IconSquare({
  icon,
  tone,
  size = 40,
}: {
  icon: IconName;
  tone: Tone;
  size?: number;
}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
});
