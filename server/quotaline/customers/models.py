from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import (
    EditableRecord,
    Searchable,
    build_name_order_index,
    build_newest_first_index,
    build_search_index,
    build_working_set_indexes,
)
from quotaline.core.search import join_search_text


class Lifecycle(StrEnum):
    PROSPECT = "prospect"
    ACTIVE = "active"
    AT_RISK = "at_risk"
    CHURNED = "churned"


class Customer(Searchable, EditableRecord):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("company_id", "external_id"),
        build_search_index("customers"),
        build_name_order_index("customers"),
        build_newest_first_index("customers"),
        *build_working_set_indexes("customers", has_open_flag=False, visibility_columns=["territory_id"]),
    )

    name: Mapped[str]
    lifecycle: Mapped[Lifecycle] = mapped_column(default=Lifecycle.PROSPECT)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"), index=True)
    industry: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    last_contact_at: Mapped[datetime | None]
    last_won_at: Mapped[datetime | None]
    # The record's id in the system that it was imported from.
    external_id: Mapped[str | None]

    def build_search_text(self) -> str:
        return join_search_text(self.name, self.industry, self.address, phone=self.phone or "")
