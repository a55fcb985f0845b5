import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card, Divider } from '@/components/common/Card';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { openList } from '@/components/navigation/openList';
import { LastUpdatedBanner } from '@/components/sync/SyncBanners';
import { NO_TERRITORY } from '@/hooks/useCustomerList';
import { useAllRecords } from '@/hooks/useRecords';
import { useTerritoryCustomerCounts } from '@/hooks/useTerritoryCustomerCounts';
import type { Territory } from '@/services/api/types';
import { getTerritoryUserIds } from '@/utils/scope';
import { toggleValue } from '@/utils/sets';
import { flattenTree, groupByRoot, sumOverSubtrees } from '@/utils/territoryTree';
import { joinParts } from '@/utils/text';

import { TerritoryActionSheet, type TerritoryAction } from './TerritoryActionSheet';
import { NewTerritorySheet } from './TerritoryNameSheet';
import { TerritoryRow } from './TerritoryRow';

export function TerritoriesScreen() {
  const { t } = useTranslation();
  const territories = useAllRecords('territories');
  const customerCounts = useTerritoryCustomerCounts();
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<{ territory: Territory; action: TerritoryAction } | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const groups = useMemo(
    () => groupByRoot(flattenTree(territories, new Set(collapsedIds))),
    [territories, collapsedIds],
  );
  const { byTerritoryId, withoutTerritory = 0 } = customerCounts.data ?? {};
  const subtreeCounts = byTerritoryId && sumOverSubtrees(territories, byTerritoryId);
  const hasUnassignedCustomers = withoutTerritory > 0 && territories.length > 0;
  const summary = joinParts(
    t('territories.count', { count: territories.length }),
    t('users.count', { count: new Set(territories.flatMap(getTerritoryUserIds)).size }),
  );
  const newAction = { label: t('territories.new'), icon: 'add' as const, onPress: () => setIsCreating(true) };

  function openAction(territory: Territory, action: TerritoryAction): void {
    setOpenSheet({ territory, action });
    if (action === 'addChild') setCollapsedIds(collapsedIds.filter((id) => id !== territory.id));
  }

  const header = (customerCounts.isStale || hasUnassignedCustomers) && (
    <>
      <LastUpdatedBanner figure={customerCounts} />
      {hasUnassignedCustomers && (
        <Banner
          tone="blue"
          icon="business-outline"
          text={t('territories.withoutTerritory', { count: withoutTerritory })}
          action={{
            label: t('territories.assign'),
            onPress: () => openList('/customers', { territoryId: NO_TERRITORY }),
          }}
        />
      )}
    </>
  );

  return (
    <Screen>
      <Hero
        title={t('territories.title')}
        subtitle={territories.length > 0 ? summary : undefined}
        actions={<IconButton variant="primary" {...newAction} />}
      />
      <RecordList
        list={{ records: groups }}
        header={header}
        renderItem={({ nodes }) => (
          <Card>
            {nodes.map((node, index) => (
              <Fragment key={node.territory.id}>
                {index > 0 && <Divider />}
                <TerritoryRow
                  node={node}
                  customerCount={subtreeCounts?.get(node.territory.id)}
                  isCollapsed={collapsedIds.includes(node.territory.id)}
                  onToggle={() => setCollapsedIds(toggleValue(collapsedIds, node.territory.id))}
                  onOpenMenu={() => openAction(node.territory, 'menu')}
                />
              </Fragment>
            ))}
          </Card>
        )}
        emptyState={{
          icon: 'map',
          title: t('territories.emptyTitle'),
          prompt: t('territories.emptyPrompt'),
          action: newAction,
        }}
      />
      {isCreating && <NewTerritorySheet onClose={() => setIsCreating(false)} />}
      {openSheet && (
        <TerritoryActionSheet
          {...openSheet}
          onSelect={(action) => openAction(openSheet.territory, action)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
