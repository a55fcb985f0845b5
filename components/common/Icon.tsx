import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
