import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

interface DetailRowProps {
  label: string;
  /** Without a value, the row is left out. */
  value: string | null | undefined;
  icon?: IconName;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-3';

/** A labelled value in a card. */
export function DetailRow({ label, value, icon, onPress }: DetailRowProps) {
  if (!value) return null;
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text color={onPress ? 'blue' : 'text'} selectable={!onPress}>
          {value}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable feedback="surface" onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
