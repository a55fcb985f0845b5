import type { FeedApi, FeedItem } from '@/services/api/feedApi';
import type { User } from '@/services/api/types';
import { buildFeedEntries, groupCommentsByActivity, type FeedEntry } from '@/utils/feed';
import { findActivityReaders } from '@/utils/mentions';
import { compareByName } from '@/utils/sorting';

import type { FakeRequest, HandleRequest } from './FakeRequest';
import { canRead, getReadable, listReadable } from './visibility';

const DEFAULT_PAGE_SIZE = 20;
const LATEST_COMMENT_COUNT = 2;

export function listMentionableUsers(request: FakeRequest, activityId: string): User[] {
  const { draft } = request;
  const activity = getReadable(request, 'activities', activityId);
  const parents = {
    customer: draft.get('customers', activity.customerId),
    lead: draft.get('leads', activity.leadId),
    opportunity: draft.get('opportunities', activity.opportunityId),
  };
  const readers = findActivityReaders(activity, parents, draft.list('users'), draft.list('territories'));
  return readers.sort(compareByName('users'));
}

function buildFeedItem(request: FakeRequest, entry: FeedEntry): FeedItem {
  const comments = groupCommentsByActivity(request.draft.list('comments')).get(entry.id) ?? [];
  const opportunity = request.draft.get('opportunities', entry.activity?.opportunityId);
  return {
    ...entry,
    opportunity: opportunity && canRead(request, 'opportunities', opportunity) ? opportunity : null,
    latestComments: comments.slice(-LATEST_COMMENT_COUNT),
    commentCount: comments.length,
  };
}

export function createFakeFeedApi(handle: HandleRequest): FeedApi {
  return {
    listFeedItems: ({ filter = 'all', ownerId = null, limit = DEFAULT_PAGE_SIZE, cursor } = {}) =>
      handle((request) => {
        const records = {
          activities: listReadable(request, 'activities'),
          stageChanges: listReadable(request, 'stageChanges'),
          comments: listReadable(request, 'comments'),
        };
        const entries = buildFeedEntries(records, { filter, ownerId }, request.user.id);
        const endIndex = Number(cursor ?? 0) + limit;
        return {
          items: entries.slice(endIndex - limit, endIndex).map((entry) => buildFeedItem(request, entry)),
          nextCursor: endIndex < entries.length ? String(endIndex) : null,
        };
      }),
    listMentionableUsers: (activityId) => handle((request) => listMentionableUsers(request, activityId)),
    markNotificationsRead: (ids) =>
      handle((request) => {
        for (const { id, readAt, version } of listReadable(request, 'notifications')) {
          if (readAt !== null || !ids.includes(id)) continue;
          request.draft.patch('notifications', id, { readAt: request.occurredAt, version: version + 1 });
        }
      }),
  };
}
