import { useIsFocused } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

/** The action wraps below the text rather than leave it less than this width. */
const MIN_TEXT_WIDTH = 150;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  text: string;
  /** Bold words before `text`. */
  lead?: string;
  action?: { label: string; onPress: () => void };
}

/** Screen readers speak an amber or red banner when it appears. The others are read when they are reached. */
export function Banner({ tone, icon, text, lead, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const { fontScale } = useWindowDimensions();
  const isAnnounced = useIsFocused() && (tone === 'amber' || tone === 'red');
  useAnnouncement(isAnnounced ? [lead, text].join(' ').trim() : undefined);
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-input px-3 py-3"
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-2">
        <Text
          variant="meta"
          color={tone}
          className="shrink grow"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          {lead !== undefined && <Text variant="metaStrong" color={tone}>{`${lead} `}</Text>}
          {text}
        </Text>
        {action && <LinkButton color={tone} {...action} />}
      </View>
    </View>
  );
}
