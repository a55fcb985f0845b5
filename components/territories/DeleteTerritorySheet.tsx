import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Select } from '@/components/form/Select';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useBulkWrite } from '@/hooks/useBulkWrite';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useTerritoryOptions } from '@/hooks/useOptions';
import { useAllRecords, useCachedRecord } from '@/hooks/useRecords';
import { useTerritoryCustomerCounts } from '@/hooks/useTerritoryCustomerCounts';

import type { TerritorySheetProps } from './useTerritoryUpdate';

function RefusalSheet(props: { title: string; subtitle: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet {...props} icon="alert" tone="amber">
      <Button variant="secondary" label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}

interface MoveCustomersSheetProps extends TerritorySheetProps {
  customerCount: number;
  onMoved: () => void;
}

function MoveCustomersSheet({ territory, customerCount, onMoved, onClose }: MoveCustomersSheetProps) {
  const { t } = useTranslation();
  const writeInBulk = useBulkWrite();
  const options = useTerritoryOptions().filter(({ value }) => value !== territory.id);
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = t('territories.hasCustomersTitle', { name: territory.name, count: customerCount });

  const submission = useAction(async () => {
    setIsSubmitted(true);
    if (destinationId === null) return;
    await writeInBulk((api) => api.moveTerritoryCustomers(territory.id, destinationId));
    onMoved();
  });

  if (options.length === 0)
    return <RefusalSheet title={title} subtitle={t('territories.noDestination')} onClose={onClose} />;
  return (
    <Sheet
      title={title}
      subtitle={t('territories.hasCustomersPrompt')}
      icon="alert"
      tone="amber"
      onClose={onClose}
    >
      <ConnectionBanner />
      <Select
        label={t('territories.destination')}
        options={options}
        value={destinationId}
        onChange={setDestinationId}
        errorCode={isSubmitted && destinationId === null ? 'required' : undefined}
      />
      <SheetActions
        label={t('reassignment.reassign')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}

/** Refuses while there are children, offers to move the customers, and then confirms. */
export function DeleteTerritorySheet({ territory, onClose }: TerritorySheetProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const writeDirectly = useDirectWrite();
  const [movedCount, setMovedCount] = useState<number | null>(null);
  const { id, name, version } = useCachedRecord('territories', territory.id) ?? territory;
  const childCount = useAllRecords('territories').filter(({ parentId }) => parentId === id).length;
  const targetCount = useAllRecords('targets').filter(({ territoryId }) => territoryId === id).length;
  const customerCount = useTerritoryCustomerCounts().data?.byTerritoryId[id] ?? 0;

  if (childCount > 0) {
    const title = t('territories.hasChildrenTitle', { name, count: childCount });
    return <RefusalSheet title={title} subtitle={t('territories.hasChildrenPrompt')} onClose={onClose} />;
  }
  if (customerCount > 0 && movedCount === null) {
    return (
      <MoveCustomersSheet
        territory={territory}
        customerCount={customerCount}
        onMoved={() => setMovedCount(customerCount)}
        onClose={onClose}
      />
    );
  }
  const sentences = [
    movedCount !== null && t('territories.movedCustomers', { count: movedCount }),
    targetCount > 0 && t('territories.deleteTargets', { count: targetCount }),
    t('territories.deleteMessage'),
  ];
  return (
    <ConfirmSheet
      icon="trash"
      title={t('territories.deleteTitle', { name })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('common.delete')}
      onConfirm={async () => {
        await writeDirectly((api) => api.deleteRecord('territories', id, version));
        showMessage(t('territories.deleted', { name }));
      }}
      onClose={onClose}
    />
  );
}
