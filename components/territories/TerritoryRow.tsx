import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useCachedRecord } from '@/hooks/useRecords';
import type { TerritoryNode } from '@/utils/territoryTree';
import { joinParts } from '@/utils/text';

const WIDE_INDENT = 20;
// Deeper levels step in less, so that the twelfth still has room on a narrow phone.
const NARROW_INDENT = 6;
const WIDE_LEVEL_COUNT = 3;

function getIndent(depth: number): number {
  const wideStepCount = Math.min(depth, WIDE_LEVEL_COUNT) - 1;
  return wideStepCount * WIDE_INDENT + (depth - 1 - wideStepCount) * NARROW_INDENT;
}

interface TerritoryRowProps {
  node: TerritoryNode;
  /** Includes the customers of descendants. Undefined until the server has answered. */
  customerCount: number | undefined;
  isCollapsed: boolean;
  onToggle: () => void;
  onOpenMenu: () => void;
}

export function TerritoryRow({ node, customerCount, isCollapsed, onToggle, onOpenMenu }: TerritoryRowProps) {
  const { t } = useTranslation();
  const { name, parentId, managerId, memberIds } = node.territory;
  const parent = useCachedRecord('territories', parentId);
  const manager = useCachedRecord('users', managerId);
  const managerText =
    manager?.active === false
      ? t('territories.deactivatedManager', { name: manager.displayName })
      : manager?.displayName;
  const people = joinParts(
    managerText,
    memberIds.length > 0 && t('territories.memberCount', { count: memberIds.length }),
  );
  const summary = joinParts(
    people || t('territories.noPeople'),
    customerCount !== undefined && t('reassignment.counts.customers', { count: customerCount }),
  );
  const title = parent ? t('territories.childLabel', { name, parent: parent.name }) : name;

  return (
    <View className="-mx-3 flex-row items-center" style={{ paddingLeft: getIndent(node.depth) }}>
      {node.hasChildren ? (
        <IconButton
          icon={isCollapsed ? 'chevron-forward' : 'chevron-down'}
          label={t(isCollapsed ? 'territories.expand' : 'territories.collapse', { name })}
          onPress={onToggle}
        />
      ) : (
        <View className="w-11" />
      )}
      <Touchable
        feedback="surface"
        aria-label={`${title}. ${summary}`}
        onPress={onOpenMenu}
        className="min-h-11 flex-1 justify-center"
      >
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('territories.actionsFor', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}
