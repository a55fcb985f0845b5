import type { Activity } from '@/services/api/types';
import type { Table } from '@/services/sync/tables';
import { getDueMs } from '@/utils/activities';

import { useRecordsState } from './useRecords';

// Every card asks for its own next activity, so the table is indexed once per state.
const indexByTable = new WeakMap<object, Map<string, Activity>>();

function indexNextActivities(activities: Table<'activities'>): Map<string, Activity> {
  let index = indexByTable.get(activities);
  if (index) return index;
  index = new Map();
  for (const activity of activities.values()) {
    if (activity.done || !activity.opportunityId) continue;
    const earliest = index.get(activity.opportunityId);
    if (!earliest || getDueMs(activity) < getDueMs(earliest)) index.set(activity.opportunityId, activity);
  }
  indexByTable.set(activities, index);
  return index;
}

/** The opportunity's open activity that is due first, among those on this phone. */
export function useNextActivity(opportunityId: string): Activity | undefined {
  return useRecordsState((state) => indexNextActivities(state.tables.activities).get(opportunityId));
}
