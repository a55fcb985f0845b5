import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A heading, with `action` on its right. */
  title?: string;
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  longPressDelayMs?: number;
  isSelected?: boolean;
  className?: string;
}

export function Card({
  children,
  title,
  action,
  onPress,
  onLongPress,
  longPressDelayMs,
  isSelected,
  className = '',
}: CardProps) {
  const borderClassName = isSelected ? 'border-primary' : 'border-border';
  const cardClassName = `gap-2.5 rounded-card border bg-card p-3.5 ${borderClassName} ${className}`;
  const content = (
    <>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      {children}
    </>
  );
  if (!onPress) return <View className={cardClassName}>{content}</View>;
  return (
    <Touchable
      feedback="surface"
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      delayLongPress={longPressDelayMs}
      className={cardClassName}
    >
      {content}
    </Touchable>
  );
}

export function SectionHeader({
  title,
  action,
  className = '',
}: {
  title: string;
  action?: ReactNode;
  className?: string;
}) {
  return (
    <View className={`flex-row items-center justify-between gap-3 ${className}`}>
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

interface CardFooterProps {
  icon: IconName;
  text: string;
  /** Emphasizes the text, as for an overdue date. */
  color?: ColorName;
  trailing?: ReactNode;
}

/** The inset strip at the bottom of a card. */
export function CardFooter({ icon, text, color, trailing }: CardFooterProps) {
  return (
    <View className="min-h-8 flex-row items-center gap-1.5 rounded-inset bg-inset px-2.5 py-1.5">
      <Icon name={icon} size={14} />
      <Text
        variant={color ? 'metaStrong' : 'meta'}
        color={color ?? 'muted'}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </Text>
      {trailing}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
