import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const VARIANTS = { plain: '', hero: 'border border-heroBorder bg-heroControl', primary: 'bg-primary' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
}

export const IconButton = memoizePressable(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-input ${VARIANTS[variant]}`}
    >
      <Icon name={icon} size={21} color={color ?? (variant === 'plain' ? 'muted' : 'white')} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-w-[18px] items-center rounded-full bg-danger px-1 py-0.5">
          <Text variant="badge" color="white" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});
