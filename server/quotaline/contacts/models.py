from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import (
    EditableRecord,
    Searchable,
    build_name_order_index,
    build_newest_first_index,
    build_search_index,
)
from quotaline.core.search import join_search_text


class Contact(Searchable, EditableRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        Index(None, "customer_id", postgresql_include=["id", "updated_at"]),
        Index(None, "company_id", "updated_at"),
        build_search_index("contacts"),
        build_name_order_index("contacts"),
        build_newest_first_index("contacts"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id", ondelete="CASCADE"))
    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(default="")

    def build_search_text(self) -> str:
        return join_search_text(self.name, self.title, self.email, phone=self.phone or "")
