import { useCallback, useMemo } from 'react';

import type { Activity } from '@/services/api/types';
import { compareByDueAt, compareLastCompletedFirst } from '@/utils/activities';
import {
  buildSectionParams,
  computeDayBounds,
  getAgendaSection,
  type AgendaSection,
  type DayBounds,
} from '@/utils/agenda';
import { getToday } from '@/utils/dates';
import { searchRecords } from '@/utils/search';

import { useCurrentMinute } from './useCurrentMinute';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCompany, useCurrentUser, useIsTruncated, useScope } from './useRecords';

/** The owner filter's value for everyone in the user's team. */
export const WHOLE_TEAM = 'team';
// The working set takes this many of the user's own activities, open ones first.
const OWN_RECORD_LIMIT = 2000;

export interface AgendaFilters {
  /** Null means the current user. */
  ownerId: string | null;
  type: Activity['type'] | null;
}

export type AgendaCounts = Record<AgendaSection, number>;

/** The company's current day. It moves on at midnight. */
export function useTodayBounds(): DayBounds {
  const { timeZone } = useCompany();
  useCurrentMinute();
  const today = getToday(timeZone);
  return useMemo(() => computeDayBounds(today, timeZone), [today, timeZone]);
}

function useAgendaFilter({ ownerId, type }: AgendaFilters): (activity: Activity) => boolean {
  const userId = useCurrentUser().id;
  const { teamIds } = useScope();
  return useCallback(
    (activity) =>
      (ownerId === WHOLE_TEAM ? teamIds.has(activity.ownerId) : activity.ownerId === (ownerId ?? userId)) &&
      (!type || activity.type === type),
    [ownerId, type, userId, teamIds],
  );
}

export function useAgendaList(
  section: AgendaSection,
  filters: AgendaFilters,
  query: string,
): RecordListResult<Activity> {
  const userId = useCurrentUser().id;
  const today = useTodayBounds();
  const matchesFilters = useAgendaFilter(filters);
  const filter = useCallback(
    (activity: Activity) => matchesFilters(activity) && getAgendaSection(activity, today) === section,
    [matchesFilters, today, section],
  );
  const isCached = useAreOpenActivitiesCached(filters.ownerId) && section !== 'done';
  const list = useRecordList('activities', {
    query,
    filter,
    compare: section === 'done' ? compareLastCompletedFirst : compareByDueAt,
    isServerEnabled: !isCached,
    serverParams: {
      ...buildSectionParams(section, today),
      ownerId: filters.ownerId === WHOLE_TEAM ? null : (filters.ownerId ?? userId),
      type: filters.type && [filters.type],
    },
  });
  return { ...list, isPartial: list.isPartial && !isCached };
}

/** The user's own open activities, soonest first. */
export function useOwnOpenActivities(): Activity[] {
  const userId = useCurrentUser().id;
  const activities = useAllRecords('activities');
  return useMemo(
    () => activities.filter(({ done, ownerId }) => !done && ownerId === userId).sort(compareByDueAt),
    [activities, userId],
  );
}

function useAreOpenActivitiesCached(ownerId: string | null): boolean {
  const userId = useCurrentUser().id;
  const isTruncated = useIsTruncated('activities');
  const ownOpenCount = useOwnOpenActivities().length;
  return !isTruncated || ((ownerId ?? userId) === userId && ownOpenCount < OWN_RECORD_LIMIT);
}

/** A count is absent where the cache may lack some of its activities. */
export function useAgendaCounts(filters: AgendaFilters, query = ''): Partial<AgendaCounts> {
  const activities = useAllRecords('activities');
  const today = useTodayBounds();
  const matchesFilters = useAgendaFilter(filters);
  const isTruncated = useIsTruncated('activities');
  const areOpenActivitiesCached = useAreOpenActivitiesCached(filters.ownerId);
  return useMemo(() => {
    if (!areOpenActivitiesCached) return {};
    const counts = { overdue: 0, today: 0, upcoming: 0, done: 0 };
    for (const activity of searchRecords('activities', activities.filter(matchesFilters), query)) {
      counts[getAgendaSection(activity, today)] += 1;
    }
    return isTruncated ? { ...counts, done: undefined } : counts;
  }, [activities, matchesFilters, query, today, isTruncated, areOpenActivitiesCached]);
}

export function useOverdueActivityCount(): number {
  return useAgendaCounts({ ownerId: null, type: null }).overdue ?? 0;
}
