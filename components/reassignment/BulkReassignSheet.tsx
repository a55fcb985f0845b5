import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Select } from '@/components/form/Select';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useBulkWrite } from '@/hooks/useBulkWrite';
import { useOwnerOptions } from '@/hooks/usePeopleOptions';
import { useTerritoryOptions } from '@/hooks/useOptions';
import type { OwnedEntity } from '@/services/api/teamApi';

import { HiddenCustomersBanner } from './HiddenCustomersBanner';

interface BulkReassignSheetProps {
  entity: OwnedEntity;
  recordIds: string[];
  onReassigned: () => void;
  onClose: () => void;
}

export function BulkReassignSheet({ entity, recordIds, onReassigned, onClose }: BulkReassignSheetProps) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { showMessage } = useSnackbar();
  const writeInBulk = useBulkWrite();
  const ownerOptions = useOwnerOptions();
  const territoryOptions = useTerritoryOptions();
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [territoryId, setTerritoryId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasTerritory = entity === 'customers';
  const hasChoice = ownerId !== null || territoryId !== null;
  const reassignment = { entity, recordIds, ownerId, territoryId };
  const formatCount = (count: number) => t(`reassignment.counts.${entity}`, { count });

  const { data: preview, isLoading } = useQuery({
    queryKey: ['reassignmentPreview', reassignment],
    queryFn: () => api.previewReassignment(reassignment),
    enabled: hasChoice,
  });

  const submission = useAction(async () => {
    setIsSubmitted(true);
    if (!hasChoice) return;
    const { changedCount } = await writeInBulk(() => api.reassignRecords(reassignment));
    showMessage(t('reassignment.reassignedRecords', { records: formatCount(changedCount) }));
    onReassigned();
  });

  return (
    <Sheet
      icon="swap-horizontal"
      title={t('reassignment.reassignRecords', { records: formatCount(recordIds.length) })}
      subtitle={t('reassignment.notificationHint')}
      onClose={onClose}
    >
      <ConnectionBanner />
      <Select
        label={t('reassignment.newOwner')}
        options={ownerOptions}
        value={ownerId}
        onChange={setOwnerId}
        isClearable={hasTerritory}
        placeholder={hasTerritory ? t('reassignment.unchanged') : undefined}
        errorCode={isSubmitted && !hasChoice ? 'required' : undefined}
        errorText={t(hasTerritory ? 'reassignment.chooseOwnerOrTerritory' : 'reassignment.chooseOwner')}
      />
      {hasTerritory && (
        <Select
          label={t('reassignment.newTerritory')}
          options={territoryOptions}
          value={territoryId}
          onChange={setTerritoryId}
          isClearable
          placeholder={t('reassignment.unchanged')}
        />
      )}
      {preview && preview.closedCount > 0 && (
        <Banner
          tone="slate"
          icon="lock-closed-outline"
          text={t(entity === 'leads' ? 'reassignment.convertedLeads' : 'reassignment.closedOpportunities', {
            count: preview.closedCount,
          })}
        />
      )}
      <HiddenCustomersBanner ownerId={ownerId} count={preview?.hiddenCustomerCount ?? 0} />
      <SheetActions
        label={t('reassignment.reassign')}
        isLoading={isLoading || submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
