import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { LinkButton } from '@/components/common/LinkButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Text } from '@/components/common/Text';
import { RecordSyncBanner } from '@/components/sync/SyncBanners';
import { useIsOnline } from '@/hooks/useApp';
import { useCommentList } from '@/hooks/useComments';
import { useCommentWriter } from '@/hooks/useCommentWriter';
import { useErrorText } from '@/hooks/useErrorText';
import { useCurrentUser } from '@/hooks/useRecords';
import { useRecordChange } from '@/hooks/useSync';
import type { Activity, Comment } from '@/services/api/types';

import { CommentRow } from './CommentRow';
import { CommentSheet } from './CommentSheet';
import type { CommentScroll } from './useCommentScroll';

type OpenSheet = { name: 'new' } | { name: 'menu' | 'edit' | 'delete'; comment: Comment };

interface ThreadCommentProps {
  comment: Comment;
  scroll: CommentScroll;
  onOpenMenu: () => void;
}

function ThreadComment({ comment, scroll, onOpenMenu }: ThreadCommentProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === comment.authorId;
  const isBlocked = useRecordChange(comment.id)?.status === 'blocked';
  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label={t('feed.comments.actions')} onPress={onOpenMenu} />
  );
  const row = <CommentRow comment={comment} action={isOwn && menuButton} />;
  return (
    <>
      {comment.id === scroll.highlightedId ? (
        <View
          onLayout={({ nativeEvent }) => scroll.reportHighlightOffset(nativeEvent.layout.y)}
          className="-mx-2 rounded-inset bg-blueTint p-2"
        >
          {row}
        </View>
      ) : (
        row
      )}
      {isBlocked && <RecordSyncBanner recordId={comment.id} />}
    </>
  );
}

function ThreadStatus({ list }: { list: ReturnType<typeof useCommentList> }) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { records, isPartial, isFetching, error, loadMore } = list;
  const isOnline = useIsOnline();
  if (isPartial && isOnline && !isFetching) {
    return (
      <View className="flex-row items-center gap-2">
        {Boolean(error) && (
          <Text variant="meta" color="amber" className="flex-1">
            {describeError(error)}
          </Text>
        )}
        <LinkButton label={t(error ? 'common.retry' : 'feed.comments.showEarlier')} onPress={loadMore} />
      </View>
    );
  }
  if (records.length > 0) return null;
  const emptyText = t(isPartial ? 'common.partialList' : 'feed.comments.empty');
  return <Text color="muted">{isFetching ? t('common.loading') : emptyText}</Text>;
}

/** The card with all of an activity's comments. It needs no keyboard handling: text is typed in a sheet. */
export function CommentThread({ activity, scroll }: { activity: Activity; scroll: CommentScroll }) {
  const { t } = useTranslation();
  const { deleteComment } = useCommentWriter();
  const list = useCommentList(activity.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <View onLayout={({ nativeEvent }) => scroll.reportThreadOffset(nativeEvent.layout.y)}>
      <Card title={t('feed.comments.title')}>
        <ThreadStatus list={list} />
        {[...list.records].reverse().map((comment) => (
          <ThreadComment
            key={comment.id}
            comment={comment}
            scroll={scroll}
            onOpenMenu={() => setSheet({ name: 'menu', comment })}
          />
        ))}
        <Button
          variant="secondary"
          isCompact
          icon="chatbubble-outline"
          label={t('feed.comments.add')}
          onPress={() => setSheet({ name: 'new' })}
        />
      </Card>
      {sheet?.name === 'new' && <CommentSheet activity={activity} onClose={closeSheet} />}
      {sheet?.name === 'edit' && (
        <CommentSheet activity={activity} comment={sheet.comment} onClose={closeSheet} />
      )}
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={t('feed.comments.yours')}
          onClose={closeSheet}
          items={[
            {
              label: t('feed.comments.edit'),
              icon: 'create',
              onPress: () => setSheet({ ...sheet, name: 'edit' }),
            },
            {
              label: t('feed.comments.delete'),
              icon: 'trash',
              tone: 'red',
              onPress: () => setSheet({ ...sheet, name: 'delete' }),
            },
          ]}
        />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmSheet
          title={t('feed.comments.deleteTitle')}
          message={t('feed.comments.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteComment(sheet.comment)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
