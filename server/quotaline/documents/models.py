from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord, Searchable, build_newest_first_index
from quotaline.core.search import join_search_text


class Document(Searchable, EditableRecord):
    """A link to a file that another system stores."""

    __tablename__ = "documents"
    __table_args__ = (build_newest_first_index("documents"), Index(None, "company_id", "updated_at"))

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id", ondelete="CASCADE"), index=True)
    opportunity_id: Mapped[UUID | None] = mapped_column(ForeignKey("opportunities.id"), index=True)
    title: Mapped[str]
    url: Mapped[str]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    def build_search_text(self) -> str:
        return join_search_text(self.title)
