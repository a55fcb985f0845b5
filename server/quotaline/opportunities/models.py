from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import (
    CompanyRecord,
    EditableRecord,
    Searchable,
    build_newest_first_index,
    build_search_index,
    build_working_set_indexes,
)
from quotaline.core.search import join_search_text
from quotaline.stages.models import StageKind

# A keyset needs values that are never null, and an index serves only the exact expression.
AMOUNT_ORDER = "coalesce(amount, 0::numeric)"
EXPECTED_CLOSE_ORDER = "coalesce(expected_close, '9999-12-31'::date)"


class Opportunity(Searchable, EditableRecord):
    __tablename__ = "opportunities"
    __table_args__ = (
        UniqueConstraint("company_id", "external_id"),
        Index(None, "stage_id", "closed_at", postgresql_include=["owner_id", "currency", "amount"]),
        # The orders of the board's columns and of the list.
        Index(None, "stage_id", "stage_entered_at", "id"),
        Index(None, "company_id", "stage_entered_at", "id"),
        Index("ix_opportunities_amount_order", "company_id", text(AMOUNT_ORDER), "id"),
        Index("ix_opportunities_expected_close_order", "company_id", text(EXPECTED_CLOSE_ORDER), "id"),
        build_search_index("opportunities"),
        build_newest_first_index("opportunities"),
        *build_working_set_indexes("opportunities", has_open_flag=True, visibility_columns=["customer_id"]),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    customer_name: Mapped[str]
    title: Mapped[str]
    amount: Mapped[Decimal | None]
    currency: Mapped[str]
    line_items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id"))
    stage_entered_at: Mapped[datetime]
    # The open stage that a closed opportunity returns to when it is reopened.
    last_open_stage_id: Mapped[UUID | None] = mapped_column(ForeignKey("stages.id"))
    probability: Mapped[int]
    expected_close: Mapped[date | None]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    lost_reason: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    # The latest of its creation, its last stage move and its last completed activity.
    last_activity_at: Mapped[datetime]
    # The record's id in the system that it was imported from.
    external_id: Mapped[str | None]
    is_open: Mapped[bool] = mapped_column(Computed("closed_at IS NULL", persisted=True))

    def build_search_text(self) -> str:
        return join_search_text(self.title, self.customer_name)


class StageChange(CompanyRecord):
    """One stage move. Names and the amount are snapshots, because stages can be renamed or deleted."""

    __tablename__ = "stage_changes"
    __table_args__ = (
        Index(None, "company_id", "occurred_at", "id"),
        Index(None, "company_id", "updated_at"),
        build_newest_first_index("stage_changes"),
    )

    opportunity_id: Mapped[UUID] = mapped_column(
        ForeignKey("opportunities.id", ondelete="CASCADE"), index=True
    )
    opportunity_title: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    customer_name: Mapped[str]
    # The user who made the move.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    from_stage_id: Mapped[UUID]
    from_stage_name: Mapped[str]
    to_stage_id: Mapped[UUID]
    to_stage_name: Mapped[str]
    to_stage_kind: Mapped[StageKind]
    amount: Mapped[Decimal | None]
    currency: Mapped[str]
    # When the user acted. `created_at` is when the move reached the server.
    occurred_at: Mapped[datetime]
