import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DatePrompt } from '@/components/form/DateInput';
import { useFormat } from '@/hooks/useFormat';
import { buildDuePresets } from '@/utils/activities';

interface FollowUpChipsProps {
  /** An instant, or null for no follow-up. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function FollowUpChips({ value, onChange }: FollowUpChipsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { tomorrow, nextWeek } = buildDuePresets();
  const presets = [
    { label: t('common.none'), value: null },
    { label: t('dates.tomorrow'), value: tomorrow },
    { label: t('activities.nextWeek'), value: nextWeek },
  ];
  const pickedValue = presets.some((preset) => preset.value === value) ? null : value;
  return (
    <View className="gap-1">
      <SectionHeader title={t('activities.nextFollowUp')} />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.value === value}
            onPress={() => onChange(preset.value)}
          />
        ))}
        <Chip
          label={pickedValue ? formatDateTime(pickedValue) : t('activities.pick')}
          isSelected={pickedValue !== null}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <DatePrompt
          title={t('activities.nextFollowUp')}
          mode="datetime"
          value={value ?? tomorrow}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
