import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In points at the default text size. Half of less than this breaks a long word. */
const MIN_WIDTH_FOR_ROW = 250;
const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'white' },
  secondary: { className: 'border-border bg-card', color: 'text' },
  danger: { className: 'border-danger bg-danger', color: 'white' },
  dangerOutline: { className: 'border-border bg-card', color: 'red' },
  disabled: { className: 'border-border bg-border', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  /** A 44-point pill, for use inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isLoading,
    isDisabled,
    className = '',
  } = props;
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const sizeClassName = isCompact ? 'min-h-11 rounded-full' : 'min-h-[50px] rounded-button';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 border px-4 py-1.5 ${sizeClassName} ${variantClassName} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'cardTitle'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or stacked under large text. Give each `className="flex-1"`. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_FOR_ROW) return <View className="flex-row gap-2.5">{children}</View>;
  return (
    <View className="gap-2">
      {Children.map(children, (child) => child && <View className="flex-row gap-2.5">{child}</View>)}
    </View>
  );
}
