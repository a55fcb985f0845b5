import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { DiscardSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { useMentionableUsers } from '@/hooks/useComments';
import { hasRefusedMention, useCommentWriter } from '@/hooks/useCommentWriter';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useTable } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useRecordChange } from '@/hooks/useSync';
import type { Activity, Comment } from '@/services/api/types';
import { describeActivity } from '@/utils/activities';
import { findMentionedIds } from '@/utils/mentions';
import { buildRequiredText } from '@/utils/validation';

import { MentionInput } from './MentionInput';

const MAX_COMMENT_LENGTH = 2000;
const commentSchema = z.object({ text: buildRequiredText(MAX_COMMENT_LENGTH) });

interface CommentSheetProps {
  activity: Activity;
  /** The comment to edit. Without one, the sheet adds a comment. */
  comment?: Comment;
  onClose: () => void;
}

export function CommentSheet({ activity, comment, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const { createRecord } = useRecordWriter();
  const { editComment } = useCommentWriter();
  const wasMentionRefused = hasRefusedMention(useRecordChange(comment?.id ?? ''));
  const users = useTable('users');
  const mentionableUsers = useMentionableUsers(activity);
  const [pickedIds, setPickedIds] = useState(comment?.mentions ?? []);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: comment?.text ?? '' },
  });
  const { isDirty, isSubmitted, errors } = form.formState;

  const submission = useFormSubmit(form, async ({ text }) => {
    // An accepted mention stays through an edit, also after that user has lost access.
    const acceptedIds = comment && !wasMentionRefused ? comment.mentions : [];
    const candidateIds = new Set([...mentionableUsers.map(({ id }) => id), ...acceptedIds]);
    const candidates = [...candidateIds].flatMap((id) => users.get(id) ?? []);
    const values = { text, mentions: findMentionedIds(text, candidates, pickedIds) };
    if (comment) await editComment(comment, values);
    else await createRecord('comments', { activityId: activity.id, ...values });
    onClose();
  });

  if (isDiscarding) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />;
  }
  return (
    <Sheet
      title={t(comment ? 'feed.comments.edit' : 'feed.comments.add')}
      subtitle={describeActivity(activity)}
      icon="chatbubble"
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <MentionInput
        initialText={form.getValues('text')}
        users={mentionableUsers}
        errorCode={errors.text?.message}
        onChangeText={(text) =>
          form.setValue('text', text, { shouldDirty: true, shouldValidate: isSubmitted })
        }
        onPickUser={({ id }) => setPickedIds((ids) => [...ids, id])}
      />
      <SheetActions
        label={t(comment ? 'common.save' : 'feed.comments.send')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={isDirty ? () => setIsDiscarding(true) : onClose}
      />
    </Sheet>
  );
}
