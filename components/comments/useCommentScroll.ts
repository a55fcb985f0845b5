import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useUnreadNotifications } from '@/hooks/useNotifications';
import { compareNewestFirst } from '@/utils/sorting';

/** Route params of an activity that open it at one comment, or at the start of its comments. */
type CommentParams = { commentId?: string; section?: 'comments' };

/** Connects an activity's ScrollView to its CommentThread, which must be a direct child of it. */
export interface CommentScroll {
  highlightedId: string | undefined;
  /** `offset` is from the top of the ScrollView's content. */
  reportThreadOffset(offset: number): void;
  /** `offset` is from the top of the thread. */
  reportHighlightOffset(offset: number): void;
}

// Leaves the previous comment, or the card's heading, in view.
const TOP_MARGIN = 72;

/** The oldest comment whose notification was unread when the activity opened. */
function useFirstUnreadCommentId(activityId: string): string | undefined {
  const unreadNotifications = useUnreadNotifications();
  const [commentId] = useState(
    () =>
      unreadNotifications
        .filter((notification) => notification.recordId === activityId && notification.commentId)
        .sort(compareNewestFirst)
        .at(-1)?.commentId,
  );
  return commentId ?? undefined;
}

/** Scrolls once to what CommentParams name, or else to the first unread comment, as soon as it is laid out. */
export function useCommentScroll(activityId: string) {
  const firstUnreadId = useFirstUnreadCommentId(activityId);
  const { commentId = firstUnreadId, section } = useLocalSearchParams<CommentParams>();
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView | null>(null);
  const threadOffsetRef = useRef<number | null>(null);
  const highlightRef = useRef<{ commentId?: string; offset: number } | null>(null);
  const scrolledTargetRef = useRef<string | undefined>(undefined);

  function scrollToTarget(): void {
    const target = commentId ?? section;
    const highlight = highlightRef.current;
    if (target === scrolledTargetRef.current || threadOffsetRef.current === null) return;
    if (highlight?.commentId !== commentId) return;
    scrolledTargetRef.current = target;
    const y = threadOffsetRef.current + (highlight?.offset ?? 0) - TOP_MARGIN;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated });
  }

  function attachScrollView(scrollView: ScrollView | null): void {
    scrollViewRef.current = scrollView;
  }

  const commentScroll: CommentScroll = {
    highlightedId: commentId,
    reportThreadOffset(offset) {
      threadOffsetRef.current = offset;
      scrollToTarget();
    },
    reportHighlightOffset(offset) {
      highlightRef.current = { commentId, offset };
      scrollToTarget();
    },
  };
  return { attachScrollView, commentScroll };
}
