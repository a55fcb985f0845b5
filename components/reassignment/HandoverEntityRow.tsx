import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconSquare } from '@/components/common/IconSquare';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { OwnedEntity } from '@/services/api/teamApi';
import type { Tone } from '@/theme/tokens';

const SYMBOLS: Record<OwnedEntity, { icon: IconName; tone: Tone }> = {
  customers: { icon: 'business', tone: 'blue' },
  leads: { icon: 'people', tone: 'green' },
  opportunities: { icon: 'wallet', tone: 'amber' },
  activities: { icon: 'calendar', tone: 'violet' },
};

interface HandoverEntityRowProps {
  entity: OwnedEntity;
  count: number;
  isSelected: boolean;
  onToggle: () => void;
}

export function HandoverEntityRow({ entity, count, isSelected, onToggle }: HandoverEntityRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const label = t(`reassignment.handover.entities.${entity}`);
  return (
    <Touchable
      feedback="surface"
      role="checkbox"
      aria-label={`${label}: ${formatNumber(count)}`}
      aria-checked={isSelected}
      onPress={onToggle}
      className="min-h-11 flex-row items-center gap-2.5"
    >
      <IconSquare {...SYMBOLS[entity]} />
      <Text variant="cardTitle" className="flex-1">
        {label}
      </Text>
      <Text variant="section">{formatNumber(count)}</Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'blue' : 'inputBorder'}
      />
    </Touchable>
  );
}
