import { View } from 'react-native';

import { getAvatarTone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Colleagues are round. Leads, contacts and customers are square. */
  isRound?: boolean;
  size?: number;
}

export function Avatar({ name, isRound = false, size = 40 }: AvatarProps) {
  const tone = getAvatarTone(name);
  const style = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: useColors()[`${tone}Tint`],
  };
  return (
    <View aria-hidden className="items-center justify-center" style={style}>
      <Text variant={size < 32 ? 'badge' : 'label'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
