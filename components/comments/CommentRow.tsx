import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useTable, useUserName } from '@/hooks/useRecords';
import { useTimeAgo } from '@/hooks/useTimeAgo';
import type { Comment } from '@/services/api/types';
import { FIRST_VERSION } from '@/services/sync/pendingChange';
import { splitMentions } from '@/utils/mentions';
import { joinParts } from '@/utils/text';

interface CommentRowProps {
  comment: Comment;
  maxLineCount?: number;
  /** A button beside the comment. */
  action?: ReactNode;
}

export function CommentRow({ comment, maxLineCount, action }: CommentRowProps) {
  const { t } = useTranslation();
  const users = useTable('users');
  const authorName = useUserName(comment.authorId);
  const timeAgo = useTimeAgo(comment.createdAt);
  const mentionedUsers = comment.mentions.flatMap((id) => users.get(id) ?? []);
  return (
    <View className="flex-row gap-2.5">
      <Avatar name={authorName} isRound size={36} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {authorName}
          </Text>
          <Text variant="meta" color="muted">
            {joinParts(timeAgo, comment.version > FIRST_VERSION && t('feed.comments.edited'))}
          </Text>
          <SyncBadge recordId={comment.id} />
        </View>
        <Text numberOfLines={maxLineCount}>
          {splitMentions(comment.text, mentionedUsers).map(({ text, mentionedName }, index) =>
            mentionedName ? (
              <Text key={index} variant="label" color="blue">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
      {action && <View className="-my-1 -mr-2">{action}</View>}
    </View>
  );
}
