import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ColorName } from '@/theme/tokens';

interface FigureNoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  value?: string;
  onPress: () => void;
}

/** An inset line that qualifies a card's figures and opens the records it names. */
export function FigureNote({ icon, text, color = 'muted', value, onPress }: FigureNoteProps) {
  return (
    <Touchable
      feedback="surface"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 rounded-inset bg-inset px-2.5 py-1.5"
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="meta" color={color} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      {value !== undefined && <Text variant="metaStrong">{value}</Text>}
      <Icon name="chevron-forward" size={15} />
    </Touchable>
  );
}
