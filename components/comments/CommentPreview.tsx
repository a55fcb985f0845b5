import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openComments } from '@/components/activities/openActivity';
import { Divider } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { useCachedComments } from '@/hooks/useComments';
import type { Activity } from '@/services/api/types';

import { CommentRow } from './CommentRow';
import { CommentSheet } from './CommentSheet';

const PREVIEW_COMMENT_COUNT = 2;
const PREVIEW_LINE_COUNT = 4;

interface CommentPreviewProps {
  activity: Activity;
  /** The server's count, where the cache may lack comments. */
  serverCommentCount?: number;
  /** A recycled list opens CommentSheet itself, so that the typed text outlives the row. */
  onComment?: (activity: Activity) => void;
}

/** The end of a card: the latest comments and a Comment button. The card itself must not be pressable. */
export function CommentPreview({ activity, serverCommentCount = 0, onComment }: CommentPreviewProps) {
  const { t } = useTranslation();
  const comments = useCachedComments(activity.id);
  const [commentedActivity, setCommentedActivity] = useState<Activity | null>(null);
  const count = Math.max(comments.length, serverCommentCount);
  return (
    <>
      {comments.length > 0 && <Divider />}
      {comments.slice(-PREVIEW_COMMENT_COUNT).map((comment) => (
        <CommentRow key={comment.id} comment={comment} maxLineCount={PREVIEW_LINE_COUNT} />
      ))}
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <LinkButton
          icon="chatbubble-outline"
          label={t('feed.comments.comment')}
          accessibilityLabel={t('feed.comments.commentOn', { subject: activity.subject })}
          onPress={() => (onComment ?? setCommentedActivity)(activity)}
        />
        {count > PREVIEW_COMMENT_COUNT && (
          <LinkButton
            color="muted"
            label={t('feed.comments.showAll', { count })}
            onPress={() => openComments(activity.id)}
          />
        )}
      </View>
      {commentedActivity && (
        <CommentSheet activity={commentedActivity} onClose={() => setCommentedActivity(null)} />
      )}
    </>
  );
}
