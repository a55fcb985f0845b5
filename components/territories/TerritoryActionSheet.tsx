import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/common/MenuSheet';
import { openList } from '@/components/navigation/openList';
import { useAllRecords, useCachedRecord, useUserName } from '@/hooks/useRecords';
import { listValidParentIds } from '@/utils/territoryTree';

import { DeleteTerritorySheet } from './DeleteTerritorySheet';
import { ManagerSheet } from './ManagerSheet';
import { MembersSheet } from './MembersSheet';
import { MoveTerritorySheet } from './MoveTerritorySheet';
import { NewTerritorySheet, RenameTerritorySheet } from './TerritoryNameSheet';
import type { TerritorySheetProps } from './useTerritoryUpdate';

export type TerritoryAction = 'menu' | 'addChild' | 'manager' | 'members' | 'rename' | 'move' | 'delete';

interface TerritoryActionSheetProps extends TerritorySheetProps {
  onSelect: (action: TerritoryAction) => void;
}

function TerritoryMenu({ territory, onSelect, onClose }: TerritoryActionSheetProps) {
  const { t } = useTranslation();
  const territories = useAllRecords('territories');
  const parent = useCachedRecord('territories', territory.parentId);
  const managerName = useUserName(territory.managerId);
  const canHaveChildren = listValidParentIds(territories, null).has(territory.id);
  return (
    <MenuSheet
      title={territory.name}
      subtitle={parent ? t('territories.under', { name: parent.name }) : t('territories.topLevel')}
      onClose={onClose}
      items={[
        canHaveChildren && {
          label: t('territories.addChild'),
          icon: 'add',
          onPress: () => onSelect('addChild'),
        },
        {
          label: t('territories.manager'),
          description: managerName || t('territories.noManager'),
          icon: 'person',
          tone: 'violet',
          onPress: () => onSelect('manager'),
        },
        {
          label: t('territories.members'),
          description: t('territories.memberCount', { count: territory.memberIds.length }),
          icon: 'people',
          tone: 'violet',
          onPress: () => onSelect('members'),
        },
        {
          label: t('territories.customers'),
          icon: 'business',
          tone: 'green',
          onPress: () => openList('/customers', { territoryId: territory.id }),
        },
        { label: t('territories.rename'), icon: 'pencil', tone: 'slate', onPress: () => onSelect('rename') },
        territories.length > 1 && {
          label: t('territories.move'),
          icon: 'git-branch',
          tone: 'slate',
          onPress: () => onSelect('move'),
        },
        { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: () => onSelect('delete') },
      ]}
    />
  );
}

const SHEET_BY_ACTION: Record<TerritoryAction, ComponentType<TerritoryActionSheetProps>> = {
  menu: TerritoryMenu,
  addChild: NewTerritorySheet,
  manager: ManagerSheet,
  members: MembersSheet,
  rename: RenameTerritorySheet,
  move: MoveTerritorySheet,
  delete: DeleteTerritorySheet,
};

export function TerritoryActionSheet({
  action,
  ...props
}: TerritoryActionSheetProps & { action: TerritoryAction }) {
  const ActionSheet = SHEET_BY_ACTION[action];
  return <ActionSheet {...props} />;
}
