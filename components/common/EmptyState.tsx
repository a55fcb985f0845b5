import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  prompt: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

export function EmptyState({ icon, title, prompt, tone = 'blue', action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2.5 px-6 pb-8 pt-16">
      <IconSquare icon={icon} tone={tone} size={76} />
      <Text variant="section" role="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {prompt}
      </Text>
      {action && <Button {...action} className="mt-2.5 min-w-[190px]" />}
    </View>
  );
}
