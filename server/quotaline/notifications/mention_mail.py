"""Mails each mention that is still unread when its `mail_due_at` passes."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.visibility import select_visible
from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText
from quotaline.mail.outbox import queue_mail
from quotaline.notifications.models import Notification
from quotaline.users.models import User

BATCH_SIZE = 100
MENTION_SUBJECT = LocalizedText(en="{author} mentioned you on {title}", es="{author} te mencionó en {title}")
MENTION_BODY = LocalizedText(
    en="{heading}:\n\n{quotation}\n\nReply in Quotaline on your phone:\n{link}\n",
    es="{heading}:\n\n{quotation}\n\nResponde en Quotaline desde tu teléfono:\n{link}\n",
)


def build_mention_body(author: User, activity: Activity, comment: Comment) -> LocalizedText:
    related_name = activity.customer_name or activity.lead_name
    title = f"{activity.subject} ({related_name})" if related_name else activity.subject
    return MENTION_BODY.format(
        heading=MENTION_SUBJECT.format(author=author.display_name, title=title),
        quotation="\n".join(f"> {line}" for line in comment.text.splitlines()),
        link=f"quotaline://activities/{activity.id}?commentId={comment.id}",
    )


def queue_mention_mail(session: Session, notification: Notification) -> None:
    recipient = session.get_one(User, notification.user_id)
    context = Context(session, recipient, session.get_one(Company, notification.company_id))
    # The recipient may have lost access since the mention.
    comment = session.scalar(select_visible(context, Comment).where(Comment.id == notification.comment_id))
    if comment is None or not recipient.active:
        return
    author = session.get_one(User, comment.author_id)
    activity = session.get_one(Activity, comment.activity_id)
    subject = MENTION_SUBJECT.format(author=author.display_name, title=activity.subject).get_text(
        recipient.language
    )
    body = build_mention_body(author, activity, comment).get_text(recipient.language)
    queue_mail(session, notification.company_id, recipient.email, subject, body)


def queue_due_mention_mail(session: Session) -> int:
    """Process at most BATCH_SIZE notifications, and return their count."""
    notifications = session.scalars(
        select(Notification)
        .where(Notification.mail_due_at <= get_current_time())
        .order_by(Notification.mail_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for notification in notifications:
        notification.mail_due_at = None
        queue_mention_mail(session, notification)
    return len(notifications)
