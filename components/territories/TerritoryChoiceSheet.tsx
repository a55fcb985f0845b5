import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Select } from '@/components/form/Select';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useAction } from '@/hooks/useAction';
import type { Option } from '@/hooks/useOptions';

import { useTerritoryUpdate, type TerritorySheetProps } from './useTerritoryUpdate';

const NO_VALUE = 'none';

interface TerritoryChoiceSheetProps extends TerritorySheetProps {
  fieldName: 'managerId' | 'parentId';
  title: string;
  icon: IconName;
  label: string;
  hint: string;
  options: Option[];
  /** The label of the option that clears the field. */
  noValueLabel: string;
}

/** Edits one nullable reference of a territory. */
export function TerritoryChoiceSheet(props: TerritoryChoiceSheetProps) {
  const { territory, fieldName, title, icon, label, hint, options, noValueLabel, onClose } = props;
  const { t } = useTranslation();
  const { updateTerritory, conflictSheet } = useTerritoryUpdate(territory);
  const [value, setValue] = useState(territory[fieldName]);
  const submission = useAction(async () => {
    if (value !== territory[fieldName]) await updateTerritory({ [fieldName]: value });
    onClose();
  });
  return (
    <>
      <Sheet title={title} icon={icon} onClose={onClose}>
        <ConnectionBanner />
        <Select
          label={label}
          hint={hint}
          options={[{ value: NO_VALUE, label: noValueLabel }, ...options]}
          value={value ?? NO_VALUE}
          onChange={(nextValue) => setValue(nextValue === NO_VALUE ? null : nextValue)}
        />
        <SheetActions
          label={t('common.save')}
          isLoading={submission.isRunning}
          onPress={submission.run}
          onCancel={onClose}
        />
      </Sheet>
      {conflictSheet}
    </>
  );
}
