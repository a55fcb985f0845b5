import { ScrollView, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useScrollToSelection } from '@/hooks/useScrollToSelection';
import type { Option } from '@/hooks/useOptions';

interface DetailTabsProps<Value extends string> {
  tabs: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function DetailTabs<Value extends string>({ tabs, selectedValue, onSelect }: DetailTabsProps<Value>) {
  const { scrollViewRef, recordLayout } = useScrollToSelection(selectedValue);
  return (
    <View className="border-b border-border bg-card">
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-5 px-4">
          {tabs.map(({ value, label }) => {
            const isSelected = value === selectedValue;
            return (
              <Touchable
                key={value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onSelect(value)}
                onLayout={(event) => recordLayout(value, event)}
                className={`min-h-[46px] min-w-11 items-center justify-center border-b-[2.5px] ${isSelected ? 'border-blue' : 'border-transparent'}`}
              >
                <Text variant="label" color={isSelected ? 'blue' : 'muted'}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
