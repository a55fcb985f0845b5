import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { InputButton } from '@/components/form/InputButton';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useTerritoryOptions } from '@/hooks/useOptions';
import { toggleValue } from '@/utils/sets';

interface TerritoriesInputProps {
  value: string[];
  onChange: (territoryIds: string[]) => void;
}

export function TerritoriesInput({ value, onChange }: TerritoriesInputProps) {
  const { t } = useTranslation();
  const options = useTerritoryOptions();
  const [isOpen, setIsOpen] = useState(false);
  const names = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  return (
    <>
      <InputButton
        label={t('users.territories')}
        icon="chevron-down"
        valueText={names.join(', ')}
        placeholder={t('users.noTerritory')}
        hint={t(options.length === 0 ? 'users.noTerritoriesHint' : 'users.territoriesHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          isMultiple
          title={t('users.territories')}
          options={options}
          selectedValues={value}
          // Sorted as the server sorts them, so that an undone change is no change.
          onSelect={(territoryId) => onChange(toggleValue(value, territoryId).sort())}
          onClose={() => setIsOpen(false)}
        >
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </PickerSheet>
      )}
    </>
  );
}
