import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useActivityOptions } from '@/hooks/useActivityOptions';
import { useServices } from '@/hooks/useApp';
import type { Activity } from '@/services/api/types';
import { ACTIVITY_TONES } from '@/theme/tones';

import { ACTIVITY_ICONS } from './activityIcons';

interface ActivityTypeTilesProps {
  value: Activity['type'];
  onChange: (type: Activity['type']) => void;
}

/** The five types on one line, where chips would wrap. */
export function ActivityTypeTiles({ value: selectedType, onChange }: ActivityTypeTilesProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { typeOptions } = useActivityOptions();
  return (
    <View role="radiogroup" aria-label={t('fields.type')} className="flex-row gap-1">
      {typeOptions.map(({ value: type, label }) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(type);
            }}
            className={`min-h-14 min-w-11 shrink grow items-center justify-center gap-1 rounded-input px-0.5 py-2 ${isSelected ? 'bg-primary' : 'bg-inset'}`}
          >
            <Icon name={ACTIVITY_ICONS[type]} color={isSelected ? 'white' : ACTIVITY_TONES[type]} />
            <Text variant="pill" color={isSelected ? 'white' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
