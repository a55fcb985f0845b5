import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

interface RadioCardsProps<Value> {
  options: { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice from a few options whose text is too long for chips. */
export function RadioCards<Value extends string | null>({
  options,
  value,
  onChange,
}: RadioCardsProps<Value>) {
  return (
    <View role="radiogroup" className="gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            feedback="surface"
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-input border px-3 py-2.5 ${isSelected ? 'border-primary bg-blueTint' : 'border-border'}`}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'blue' : 'inputBorder'}
            />
            <View className="flex-1">
              <Text variant="label">{option.label}</Text>
              {Boolean(option.description) && (
                <Text variant="meta" color="muted" numberOfLines={2}>
                  {option.description}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
