import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/hooks/useApp';
import { PERIOD_TYPES, type PeriodType } from '@/utils/periods';

interface PeriodSwitchProps {
  value: PeriodType;
  onChange: (periodType: PeriodType) => void;
}

export function PeriodSwitch({ value, onChange }: PeriodSwitchProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" className="flex-row px-[3px]">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-slateTint" />
      {PERIOD_TYPES.map((periodType) => (
        <Touchable
          key={periodType}
          role="radio"
          aria-checked={periodType === value}
          onPress={() => {
            haptics.playSelection();
            onChange(periodType);
          }}
          className="min-h-11 justify-center"
        >
          <View
            className={`min-w-11 items-center rounded-full px-2.5 py-1.5 ${periodType === value ? 'bg-primary' : 'bg-transparent'}`}
          >
            <Text
              variant="metaStrong"
              color={periodType === value ? 'white' : 'slate'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`targets.periodType.${periodType}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
