import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity, Comment, User } from '@/services/api/types';
import type { Table } from '@/services/sync/tables';
import { groupCommentsByActivity } from '@/utils/feed';
import { findActivityReaders } from '@/utils/mentions';
import { compareByName } from '@/utils/sorting';

import { useIsOnline } from './useApp';
import { useRecordList, type RecordListResult } from './useRecordList';
import { useAllRecords, useCachedRecord, useCurrentUser, useRecordsState } from './useRecords';

// Every feed row asks for its own comments, so the table is indexed once per state.
const indexByTable = new WeakMap<Table<'comments'>, Map<string, Comment[]>>();

function indexComments(table: Table<'comments'>): Map<string, Comment[]> {
  const index = indexByTable.get(table) ?? groupCommentsByActivity(table.values());
  indexByTable.set(table, index);
  return index;
}

/** The activity's comments that are on this phone, oldest first. */
export function useCachedComments(activityId: string): Comment[] {
  return useRecordsState(useShallow((state) => indexComments(state.tables.comments).get(activityId) ?? []));
}

/** The activity's comments, newest first, completed from the server where the cache is truncated. */
export function useCommentList(activityId: string): RecordListResult<Comment> {
  const filter = useCallback((comment: Comment) => comment.activityId === activityId, [activityId]);
  return useRecordList('comments', { filter, serverParams: { activityId: [activityId] } });
}

/** The colleagues who can read `activity`, its owner first. The server is asked only about an uncached parent. */
export function useMentionableUsers(activity: Activity): User[] {
  const { api } = useWorkspace();
  const currentUserId = useCurrentUser().id;
  const users = useAllRecords('users');
  const territories = useAllRecords('territories');
  const customer = useCachedRecord('customers', activity.customerId);
  const lead = useCachedRecord('leads', activity.leadId);
  const opportunity = useCachedRecord('opportunities', activity.opportunityId);
  const hasUncachedParent = Boolean(
    (activity.customerId && !customer) ||
    (activity.leadId && !lead) ||
    (activity.opportunityId && !opportunity),
  );
  const { data: serverUsers } = useQuery({
    queryKey: ['mentionableUsers', activity.id],
    queryFn: () => api.listMentionableUsers(activity.id),
    enabled: useIsOnline() && hasUncachedParent,
  });

  return useMemo(() => {
    const readers =
      serverUsers ?? findActivityReaders(activity, { customer, lead, opportunity }, users, territories);
    const compareNames = compareByName('users');
    const getRank = (user: User) => (user.id === activity.ownerId ? 0 : 1);
    return readers
      .filter((user) => user.id !== currentUserId)
      .sort((first, second) => getRank(first) - getRank(second) || compareNames(first, second));
  }, [serverUsers, activity, customer, lead, opportunity, users, territories, currentUserId]);
}
