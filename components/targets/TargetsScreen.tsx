import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { Hero } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { RoleGuard } from '@/components/common/RoleGuard';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { CardsSkeleton } from '@/components/common/Skeleton';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useCurrentPeriod } from '@/hooks/useCurrentPeriod';
import { useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords, useCurrentUser, useHasCache } from '@/hooks/useRecords';
import { useRootTerritoryIds } from '@/hooks/useRootTerritoryIds';
import { parsePeriod, type Period } from '@/utils/periods';
import { findTarget, getAssigneeId } from '@/utils/targets';

import { MissingTarget } from './MissingTarget';
import { PeriodPicker } from './PeriodPicker';
import { SplitEditor } from './SplitEditor';
import { TargetMenu } from './TargetMenu';

interface Selection {
  territoryId: string;
  period: Period;
}

function TerritoryTargets({ rootId }: { rootId: string }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Record<string, string>>();
  const options = useTerritoryOptions();
  const targets = useAllRecords('targets');
  const initialId = params.territoryId ?? rootId;
  const [defaultPeriod] = useCurrentPeriod([targets.filter((target) => getAssigneeId(target) === initialId)]);
  const [selection, setSelection] = useState<Selection>({
    territoryId: initialId,
    period: parsePeriod(params.periodType, params.periodStart) ?? defaultPeriod,
  });
  const [isDirty, setIsDirty] = useState(false);
  const [blockedSelection, setBlockedSelection] = useState<Selection | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { period } = selection;
  const option = options.find(({ value }) => value === selection.territoryId) ?? options[0];
  const territoryId = option.value;
  const target = findTarget(targets, territoryId, period);
  const changeSelection = isDirty ? setBlockedSelection : setSelection;
  const actions = (
    <>
      {options.length > 1 && (
        <IconButton
          variant="hero"
          icon="map-outline"
          label={t('targets.chooseTerritory')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {target && <TargetMenu target={target} />}
    </>
  );

  return (
    <Screen>
      <Hero title={t('targets.title')} subtitle={option.label} actions={actions}>
        <PeriodPicker
          period={period}
          onChange={(nextPeriod) => changeSelection({ territoryId, period: nextPeriod })}
        />
      </Hero>
      {target ? (
        <SplitEditor key={target.id} target={target} onDirtyChange={setIsDirty} />
      ) : (
        <MissingTarget territoryId={territoryId} period={period} />
      )}
      {isPickerOpen && (
        <PickerSheet
          title={t('targets.chooseTerritory')}
          options={options}
          selectedValues={[territoryId]}
          onSelect={(value) => {
            setIsPickerOpen(false);
            if (value !== territoryId) changeSelection({ territoryId: value, period });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {blockedSelection && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => setSelection(blockedSelection)}
          onClose={() => setBlockedSelection(null)}
        />
      )}
    </Screen>
  );
}

function NoTerritories() {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const action = { label: t('targets.openTerritories'), onPress: () => router.push('/admin/territories') };
  return (
    <Screen>
      <Hero title={t('targets.title')} />
      <ScrollContent>
        {useHasCache() ? (
          <EmptyState
            icon="map"
            title={t('targets.noTerritoryTitle')}
            prompt={t(isAdmin ? 'targets.noTerritoryAdminPrompt' : 'targets.noTerritoryManagerPrompt')}
            action={isAdmin ? action : undefined}
          />
        ) : (
          <CardsSkeleton cardCount={3} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function TargetsScreen() {
  const [rootId] = useRootTerritoryIds();
  return (
    <RoleGuard minimumRole="manager">
      {rootId ? <TerritoryTargets rootId={rootId} /> : <NoTerritories />}
    </RoleGuard>
  );
}
