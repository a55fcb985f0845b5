import { useTranslation } from 'react-i18next';

import { useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords } from '@/hooks/useRecords';
import { listValidParentIds } from '@/utils/territoryTree';

import { TerritoryChoiceSheet } from './TerritoryChoiceSheet';
import type { TerritorySheetProps } from './useTerritoryUpdate';

export function MoveTerritorySheet({ territory, onClose }: TerritorySheetProps) {
  const { t } = useTranslation();
  const parentIds = listValidParentIds(useAllRecords('territories'), territory.id);
  return (
    <TerritoryChoiceSheet
      territory={territory}
      fieldName="parentId"
      icon="git-branch"
      title={t('territories.moveTitle', { name: territory.name })}
      label={t('territories.parent')}
      hint={t('territories.moveHint')}
      options={useTerritoryOptions().filter(({ value }) => parentIds.has(value))}
      noValueLabel={t('territories.topLevel')}
      onClose={onClose}
    />
  );
}
