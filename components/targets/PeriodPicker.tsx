import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DatePrompt } from '@/components/form/DateInput';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useCompany } from '@/hooks/useRecords';
import { getToday } from '@/utils/dates';
import { addPeriods, findPeriod, isSamePeriod, PERIOD_TYPES, type Period } from '@/utils/periods';

/** The period type and a stepper, on the hero. The period's name opens the date picker. */
export function PeriodPicker({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodNames();
  const today = getToday(useCompany().timeZone);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const anchorDay = isSamePeriod(period, findPeriod(period.periodType, today)) ? today : period.periodStart;
  return (
    <View className="-my-1 flex-row flex-wrap items-center justify-between">
      <View className="flex-row gap-1.5">
        {PERIOD_TYPES.map((periodType) => (
          <Chip
            key={periodType}
            isOnHero
            label={t(`targets.periodType.${periodType}`)}
            isSelected={periodType === period.periodType}
            onPress={() => periodType !== period.periodType && onChange(findPeriod(periodType, anchorDay))}
          />
        ))}
      </View>
      <View className="-mx-3.5 flex-row items-center">
        <IconButton
          icon="chevron-back"
          color="white"
          label={t('targets.previousPeriod')}
          onPress={() => onChange(addPeriods(period, -1))}
        />
        <Touchable
          aria-label={t('targets.periodLabel', { name: formatPeriod(period) })}
          onPress={() => setIsPromptOpen(true)}
          className="-mx-2 min-h-11 min-w-11 items-center justify-center"
        >
          <Text variant="label" color="white" aria-live="polite">
            {formatPeriod(period)}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          color="white"
          label={t('targets.nextPeriod')}
          onPress={() => onChange(addPeriods(period, 1))}
        />
      </View>
      {isPromptOpen && (
        <DatePrompt
          title={t('targets.choosePeriod')}
          mode="date"
          value={period.periodStart}
          onPick={(day) => onChange(findPeriod(period.periodType, day))}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </View>
  );
}
