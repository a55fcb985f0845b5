import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, or nested Text elements. */
  subtitle?: ReactNode;
  subtitleLines?: number;
  /** An IconSquare or an Avatar. */
  leading?: ReactNode;
  /** A value or a pill. It is part of the row's press target. */
  trailing?: ReactNode;
  /** A button of its own, beside the row's press target. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const MIN_TITLE_WIDTH = 116;

export function Row(props: RowProps) {
  const {
    title,
    titleColor,
    subtitle,
    subtitleLines = 1,
    leading,
    trailing,
    action,
    hasChevron,
    onPress,
  } = props;
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      {/* On a narrow screen the trailing part wraps below, so that no word of the title is broken. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
          <Text variant="cardTitle" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" color="muted" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(trailing) && <View className="max-w-full items-end">{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  const className = `min-h-11 flex-row items-center gap-2.5 ${action ? 'flex-1' : ''}`;
  const body = onPress ? (
    <Touchable feedback="surface" onPress={() => onPress()} className={className}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
  if (!action) return body;
  return (
    <View className="flex-row items-center gap-2">
      {body}
      {action}
    </View>
  );
}
