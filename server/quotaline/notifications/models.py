from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord, build_newest_first_index


class NotificationKind(StrEnum):
    MENTION = "mention"
    COMMENT = "comment"
    REASSIGNMENT = "reassignment"
    LEAD_ROUTED_IN = "lead_routed_in"
    LEAD_ROUTED_AWAY = "lead_routed_away"
    CUSTOMER_AT_RISK = "customer_at_risk"
    TARGET_REACHED = "target_reached"


class Notification(EditableRecord):
    """Holds the values of a message. The app composes its text in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_newest_first_index("notifications", "user_id"),
        Index(None, "comment_id", postgresql_where=text("comment_id IS NOT NULL")),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None]
    # The collection and the record that a tap opens. A batch has no record id.
    entity: Mapped[str | None]
    record_id: Mapped[UUID | None]
    record_count: Mapped[int] = mapped_column(default=1)
    subject: Mapped[str] = mapped_column(default="")
    excerpt: Mapped[str] = mapped_column(default="")
    read_at: Mapped[datetime | None]
    # The comment that `excerpt` quotes.
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    # When an unread mention is mailed. Null once it is read or mailed.
    mail_due_at: Mapped[datetime | None]
