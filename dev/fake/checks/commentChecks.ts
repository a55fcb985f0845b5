import { createRuleError, type FakeRequest } from '../FakeRequest';
import { listMentionableUsers } from '../feedApi';
import { addNotification } from '../notifications';
import { getReadable } from '../visibility';
import type { EntityChecks } from './EntityChecks';

function checkMentions(activityId: string, userIds: string[], request: FakeRequest): void {
  const mentionableIds = listMentionableUsers(request, activityId).map(({ id }) => id);
  if (userIds.some((id) => !mentionableIds.includes(id))) {
    throw createRuleError('mention_not_allowed', { mentions: 'mention_not_allowed' });
  }
}

export const commentChecks: EntityChecks<'comments'> = {
  checkCreate({ activityId, text, mentions = [] }, request) {
    if (text.trim() === '') throw createRuleError('validation_failed', { text: 'required' });
    checkMentions(activityId, mentions, request);
  },
  checkUpdate(comment, { mentions = [] }, request) {
    const addedIds = mentions.filter((id) => !comment.mentions.includes(id));
    checkMentions(comment.activityId, addedIds, request);
  },
  afterWrite({ id: commentId, activityId, authorId, mentions, text }, previousComment, request) {
    const activity = getReadable(request, 'activities', activityId);
    const recipientIds = previousComment
      ? mentions.filter((id) => !previousComment.mentions.includes(id))
      : [...mentions, activity.ownerId];
    for (const userId of new Set(recipientIds.filter((id) => id !== authorId))) {
      addNotification(request.draft, userId, {
        kind: mentions.includes(userId) ? 'mention' : 'comment',
        actorId: authorId,
        entity: 'activities',
        recordId: activityId,
        subject: activity.subject,
        excerpt: text,
        commentId,
      });
    }
  },
};
