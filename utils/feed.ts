import type { FeedFilter } from '@/services/api/feedApi';
import type { Activity, Comment, StageChange } from '@/services/api/types';

import { compareBy } from './sorting';

/** Exactly one of `activity` and `stageChange` is set, and `id` is its id. */
export interface FeedEntry {
  id: string;
  occurredAt: string;
  activity: Activity | null;
  stageChange: StageChange | null;
}

export interface FeedSelection {
  filter: FeedFilter;
  ownerId: string | null;
}

interface FeedRecords {
  activities: Activity[];
  stageChanges: StageChange[];
  comments: Comment[];
}

export const compareFeedEntries = compareBy<FeedEntry>((entry) => entry.occurredAt, 'descending');

const compareOldestFirst = compareBy<Comment>((comment) => comment.createdAt);

/** Each activity's comments, oldest first. */
export function groupCommentsByActivity(comments: Iterable<Comment>): Map<string, Comment[]> {
  const commentsByActivityId = new Map<string, Comment[]>();
  for (const comment of [...comments].sort(compareOldestFirst)) {
    if (!commentsByActivityId.has(comment.activityId)) commentsByActivityId.set(comment.activityId, []);
    commentsByActivityId.get(comment.activityId)?.push(comment);
  }
  return commentsByActivityId;
}

/** The entries that `GET /feed` returns to `userId` for these records, newest first. */
export function buildFeedEntries(
  { activities, stageChanges, comments }: FeedRecords,
  { filter, ownerId }: FeedSelection,
  userId: string,
): FeedEntry[] {
  const mentionsByActivityId = groupCommentsByActivity(
    comments.filter((comment) => comment.mentions.includes(userId)),
  );
  const hasOwner = (record: Activity | StageChange) => !ownerId || record.ownerId === ownerId;

  function findEntryTime(activity: Activity): string | null | undefined {
    if (filter === 'mentions') return mentionsByActivityId.get(activity.id)?.at(-1)?.createdAt;
    return filter === 'all' || (filter === 'visits' && activity.type === 'visit')
      ? activity.completedAt
      : null;
  }

  const activityEntries = activities.filter(hasOwner).flatMap((activity) => {
    const occurredAt = findEntryTime(activity);
    return occurredAt ? [{ id: activity.id, occurredAt, activity, stageChange: null }] : [];
  });
  const stageEntries = (filter === 'all' || filter === 'stages' ? stageChanges : [])
    .filter(hasOwner)
    .map((stageChange) => ({
      id: stageChange.id,
      occurredAt: stageChange.occurredAt,
      activity: null,
      stageChange,
    }));
  return [...activityEntries, ...stageEntries].sort(compareFeedEntries);
}
