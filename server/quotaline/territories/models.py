from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord, Searchable
from quotaline.core.search import join_search_text


class Territory(Searchable, EditableRecord):
    __tablename__ = "territories"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The only store of membership. `User.territory_ids` derives from it, so a change here must also
    # change `updated_at` of each user who joins or leaves.
    member_ids: Mapped[list[UUID]] = mapped_column(default=list)

    def build_search_text(self) -> str:
        return join_search_text(self.name)
