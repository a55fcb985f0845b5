import { DuplicateCustomerSheet } from '@/components/leads/convert/DuplicateCustomerSheet';
import { getDuplicateMatches } from '@/services/sync/conversions';
import { getConflictingRecord, type PendingChange } from '@/services/sync/pendingChange';

import { ChangeDetailsSheet } from './ChangeDetailsSheet';
import { ConflictSheet } from './ConflictSheet';

export interface ChangeSheetProps {
  change: PendingChange;
  onClose: () => void;
}

/** Opens the sheet that fits a queued change's state. */
export function ChangeSheet(props: ChangeSheetProps) {
  const currentRecord = getConflictingRecord(props.change);
  if (currentRecord) return <ConflictSheet {...props} currentRecord={currentRecord} />;
  const matches = getDuplicateMatches(props.change);
  if (matches) return <DuplicateCustomerSheet {...props} matches={matches} />;
  return <ChangeDetailsSheet {...props} />;
}
