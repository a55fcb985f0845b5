import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { ColorName } from '@/theme/tokens';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  choice: string;
  color?: ColorName;
  onPress: () => void;
}

/** Something from the file, and what becomes of it. */
export function ChoiceRow({ choice, color = 'blue', ...rowProps }: ChoiceRowProps) {
  const trailing = (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Text variant="metaStrong" color={color} numberOfLines={2} className="shrink text-right">
        {choice}
      </Text>
      <Icon name="chevron-down" size={16} color={color} />
    </View>
  );
  return <Row {...rowProps} trailing={trailing} />;
}
