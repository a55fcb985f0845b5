from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord, build_newest_first_index


class Comment(EditableRecord):
    __tablename__ = "comments"
    __table_args__ = (
        build_newest_first_index("comments"),
        Index(None, "company_id", "updated_at"),
        Index(None, "mentions", postgresql_using="gin"),
    )

    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    mentions: Mapped[list[UUID]] = mapped_column(default=list)
