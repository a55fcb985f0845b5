import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { DatePrompt } from '@/components/form/DateInput';
import { Field } from '@/components/form/Field';
import { useFormat } from '@/hooks/useFormat';
import { moment } from '@/utils/moment';

const PRESET_HOUR = 9;

interface DuePresetInputProps {
  /** An instant, null for "None", or an empty string while nothing is chosen. */
  value: string | null;
  onChange: (dueAt: string | null) => void;
}

function getPresetInstant(dayOffset: number): string {
  return moment().add(dayOffset, 'days').hour(PRESET_HOUR).startOf('hour').toISOString();
}

/** The next follow-up in one tap, or from the date picker. */
export function DuePresetInput({ value, onChange }: DuePresetInputProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('leads.followUp.next');
  const presets = [
    { label: t('common.none'), dueAt: null },
    { label: t('dates.tomorrow'), dueAt: getPresetInstant(1) },
    { label: t('leads.followUp.nextWeek'), dueAt: getPresetInstant(7) },
  ];
  const instant = value && new Date(value).toISOString();
  const isPicked = Boolean(instant) && !presets.some(({ dueAt }) => dueAt === instant);

  return (
    <Field label={label} hint={instant ? formatDateTime(instant) : undefined}>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.dueAt === instant}
            onPress={() => onChange(preset.dueAt)}
          />
        ))}
        <Chip label={t('leads.followUp.pick')} isSelected={isPicked} onPress={() => setIsPicking(true)} />
      </ChipGroup>
      {isPicking && (
        <DatePrompt
          title={label}
          mode="datetime"
          value={instant || null}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
