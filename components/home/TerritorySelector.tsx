import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PickerSheet } from '@/components/form/PickerSheet';
import type { Option } from '@/hooks/useOptions';

interface TerritorySelectorProps {
  options: Option[];
  selectedOption: Option;
  onChange: (value: string) => void;
}

export function TerritorySelector({ options, selectedOption, onChange }: TerritorySelectorProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = (
    <Text variant="section" numberOfLines={1} className="shrink">
      {selectedOption.label}
    </Text>
  );
  if (options.length === 1) return name;
  return (
    <>
      <Touchable
        aria-label={t('home.territorySelector', { name: selectedOption.label })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1"
      >
        {name}
        <Icon name="chevron-down" size={16} color="blue" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={t('targets.chooseTerritory')}
          options={options}
          selectedValues={[selectedOption.value]}
          onSelect={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
