import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useOwnerOptions } from '@/hooks/usePeopleOptions';
import { useUserName } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { OwnedEntity } from '@/services/api/teamApi';
import type { OwnedRecord } from '@/utils/reassignment';
import { getRecordLabel } from '@/utils/records';

import { CustomerAccessWarning } from './CustomerAccessWarning';

interface ReassignSheetProps {
  entity: OwnedEntity;
  record: OwnedRecord;
  onClose: () => void;
}

/** Gives one record to another owner. The change is queued, so it works offline. */
export function ReassignSheet({ entity, record: currentRecord, onClose }: ReassignSheetProps) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const { showMessage } = useSnackbar();
  const ownerOptions = useOwnerOptions();
  const [record] = useState(currentRecord);
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const name = useUserName(ownerId);
  const currentName = useUserName(record.ownerId);

  const submission = useAction(async (newOwnerId: string) => {
    await updateRecord(entity, record, { ownerId: newOwnerId });
    showMessage(t('reassignment.reassignedTo', { name }));
    onClose();
  });

  if (ownerId === null) {
    // Choosing the current owner of a lead that waits for routing ends the routing.
    const isRoutingPending = 'routingStatus' in record && record.routingStatus === 'pending';
    return (
      <PickerSheet
        title={t('reassignment.newOwner')}
        options={ownerOptions}
        selectedValues={[record.ownerId]}
        onSelect={(id) => (id === record.ownerId && !isRoutingPending ? onClose() : setOwnerId(id))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      icon="swap-horizontal"
      title={t('reassignment.confirmTitle', { name })}
      subtitle={getRecordLabel(record)}
      onClose={onClose}
    >
      <Text color="muted">{t('reassignment.confirmMessage', { name: currentName })}</Text>
      {'stageId' in record && record.closedAt !== null && (
        <Text color="muted">{t('reassignment.closedResult', { name })}</Text>
      )}
      {'stageId' in record && <CustomerAccessWarning opportunity={record} ownerId={ownerId} />}
      <SheetActions
        label={t('reassignment.reassign')}
        cancelLabel={t('common.back')}
        isLoading={submission.isRunning}
        onPress={() => submission.run(ownerId)}
        onCancel={() => setOwnerId(null)}
      />
    </Sheet>
  );
}
