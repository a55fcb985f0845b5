import { useTranslation } from 'react-i18next';

import { usePeopleOptions } from '@/hooks/usePeopleOptions';
import { hasManagerRights } from '@/utils/scope';

import { TerritoryChoiceSheet } from './TerritoryChoiceSheet';
import type { TerritorySheetProps } from './useTerritoryUpdate';

export function ManagerSheet({ territory, onClose }: TerritorySheetProps) {
  const { t } = useTranslation();
  const options = usePeopleOptions().filter(
    ({ user }) => user.id === territory.managerId || (user.active && hasManagerRights(user)),
  );
  return (
    <TerritoryChoiceSheet
      territory={territory}
      fieldName="managerId"
      icon="person"
      title={t('territories.managerOf', { name: territory.name })}
      label={t('territories.manager')}
      hint={t('territories.managerHint')}
      options={options}
      noValueLabel={t('territories.noManager')}
      onClose={onClose}
    />
  );
}
