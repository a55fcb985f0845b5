import { useWorkspace } from '@/context/WorkspaceContext';
import type { Comment } from '@/services/api/types';
import type { PendingChange } from '@/services/sync/pendingChange';
import { unblockChange } from '@/services/sync/resolutions';
import { pickChangedFields } from '@/utils/records';

import { useRecordWriter } from './useRecordWriter';

export interface CommentWriter {
  editComment(comment: Comment, values: Pick<Comment, 'text' | 'mentions'>): Promise<void>;
  deleteComment(comment: Comment): Promise<void>;
}

export function hasRefusedMention(change: PendingChange | undefined): change is PendingChange {
  return change?.refusal?.body.code === 'mention_not_allowed';
}

/** A change queued behind a refused mention would wait forever, so these replace the refused change instead. */
export function useCommentWriter(): CommentWriter {
  const { queue, records, sync } = useWorkspace();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const listChanges = ({ id }: Comment) =>
    records.getState().changes.filter(({ recordId }) => recordId === id);

  return {
    async editComment(comment, values) {
      const [firstChange, ...laterChanges] = listChanges(comment);
      if (!hasRefusedMention(firstChange))
        return updateRecord('comments', comment, pickChangedFields(comment, values));
      await queue.removeChanges(laterChanges.map(({ id }) => id));
      const payload = { ...firstChange.payload, ...values };
      await queue.patchChange(firstChange.id, { ...unblockChange(firstChange), payload });
      sync.requestSync();
    },
    async deleteComment(comment) {
      const changes = listChanges(comment);
      if (hasRefusedMention(changes[0])) {
        await queue.removeChanges(changes.map(({ id }) => id));
        if (changes[0].op === 'create') return;
      }
      await deleteRecord('comments', comment);
    },
  };
}
