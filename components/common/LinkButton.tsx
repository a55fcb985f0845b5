import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** Replaces `label` for screen readers, where the label alone is vague. */
  accessibilityLabel?: string;
}

/** A text action. Its negative margin keeps the 44-point target from making its row taller. */
export function LinkButton({ label, onPress, icon, color = 'blue', accessibilityLabel }: LinkButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 flex-row items-center justify-end gap-1.5"
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="metaStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
