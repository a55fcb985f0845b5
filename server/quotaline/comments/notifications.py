"""The notifications that a comment causes."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.core.clock import get_current_time
from quotaline.notifications.creation import create_notification
from quotaline.notifications.models import Notification, NotificationKind

MENTION_MAIL_DELAY = timedelta(minutes=15)
MAX_EXCERPT_LENGTH = 200


def build_excerpt(text: str) -> str:
    single_line = " ".join(text.split())
    if len(single_line) <= MAX_EXCERPT_LENGTH:
        return single_line
    return single_line[: MAX_EXCERPT_LENGTH - 1] + "…"


def notify_users(
    session: Session, kind: NotificationKind, user_ids: Iterable[UUID], activity: Activity, comment: Comment
) -> None:
    for user_id in set(user_ids) - {comment.author_id}:
        notification = create_notification(
            session,
            kind,
            user_id,
            [activity],
            subject=activity.subject,
            excerpt=build_excerpt(comment.text),
            actor_id=comment.author_id,
        )
        notification.comment_id = comment.id
        if kind is NotificationKind.MENTION:
            notification.mail_due_at = get_current_time() + MENTION_MAIL_DELAY


def notify_of_new_comment(session: Session, activity: Activity, comment: Comment) -> None:
    notify_users(session, NotificationKind.MENTION, comment.mentions, activity, comment)
    if activity.owner_id not in comment.mentions:
        notify_users(session, NotificationKind.COMMENT, [activity.owner_id], activity, comment)


def notify_of_edited_comment(session: Session, activity: Activity, comment: Comment) -> None:
    """Bring the comment's notifications in line with its new text and mentions."""
    unnotified_user_ids = set(comment.mentions)
    for notification in session.scalars(select(Notification).where(Notification.comment_id == comment.id)):
        was_mentioned = notification.kind is NotificationKind.MENTION
        is_mentioned = notification.user_id in comment.mentions
        if was_mentioned == is_mentioned:
            notification.excerpt = build_excerpt(comment.text)
            unnotified_user_ids.discard(notification.user_id)
        elif was_mentioned and notification.user_id == activity.owner_id:
            notification.kind = NotificationKind.COMMENT
            notification.excerpt = build_excerpt(comment.text)
            notification.mail_due_at = None
        else:
            session.delete(notification)
    notify_users(session, NotificationKind.MENTION, unnotified_user_ids, activity, comment)
