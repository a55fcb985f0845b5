import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DatePrompt } from '@/components/form/DateInput';
import { useFormat } from '@/hooks/useFormat';
import { buildDuePresets } from '@/utils/activities';

interface FollowUpChipsProps {
  /** An instant, null for "None", or an empty string while nothing is chosen. */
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
  const selectedValue = value && new Date(value).toISOString();
  const pickedValue = presets.some((preset) => preset.value === selectedValue) ? null : selectedValue;
  return (
    <View className="gap-1">
      <SectionHeader title={t('activities.nextFollowUp')} />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.value === selectedValue}
            onPress={() => onChange(preset.value)}
          />
        ))}
        <Chip
          label={pickedValue ? formatDateTime(pickedValue) : t('activities.pick')}
          isSelected={Boolean(pickedValue)}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <DatePrompt
          title={t('activities.nextFollowUp')}
          mode="datetime"
          value={value || tomorrow}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
