import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  text: string;
  /** Bold words before `text`. */
  lead?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, text, lead, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-input px-3 py-3"
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="meta" color={tone} className="flex-1">
        {lead !== undefined && <Text variant="metaStrong" color={tone}>{`${lead} `}</Text>}
        {text}
      </Text>
      {action && <LinkButton color={tone} {...action} />}
    </View>
  );
}
