from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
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


class LeadSource(StrEnum):
    MANUAL = "manual"
    CONTACTS = "contacts"
    IMPORT = "import"
    WEB = "web"
    WORKFLOW = "workflow"


class LeadStatus(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    DISQUALIFIED = "disqualified"
    CONVERTED = "converted"


class RoutingStatus(StrEnum):
    PENDING = "pending"
    ROUTED = "routed"


class Lead(Searchable, EditableRecord):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "converted_customer_id", postgresql_where=text("converted_customer_id IS NOT NULL")),
        Index(
            None, "converted_opportunity_id", postgresql_where=text("converted_opportunity_id IS NOT NULL")
        ),
        Index(None, "company_id", "due_order", "id"),
        Index(None, "company_id", "status", "owner_id"),
        build_search_index("leads"),
        build_name_order_index("leads"),
        build_newest_first_index("leads"),
        build_newest_first_index("leads", "owner_id"),
        *build_working_set_indexes("leads", has_open_flag=True, visibility_columns=[]),
    )

    name: Mapped[str]
    company: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    source: Mapped[LeadSource] = mapped_column(default=LeadSource.MANUAL)
    status: Mapped[LeadStatus] = mapped_column(default=LeadStatus.NEW)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_id: Mapped[UUID]
    disqualify_reason: Mapped[str | None]
    converted_customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    converted_opportunity_id: Mapped[UUID | None] = mapped_column(ForeignKey("opportunities.id"))
    due_at: Mapped[datetime | None]
    routing_status: Mapped[RoutingStatus | None]
    # When routing moved the lead away from its creator.
    routed_at: Mapped[datetime | None]
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('new', 'contacted', 'qualified')", persisted=True)
    )
    # One sort key: leads with a due time, earliest first, then the others, newest first.
    due_order: Mapped[timedelta] = mapped_column(
        Computed(
            "COALESCE(due_at - '1970-01-01 00:00:00+00'::timestamptz,"
            " '3000-01-01 00:00:00+00'::timestamptz - created_at)",
            persisted=True,
        ),
        deferred=True,
    )

    def build_search_text(self) -> str:
        return join_search_text(self.name, self.company, self.email, phone=self.phone or "")
