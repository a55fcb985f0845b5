from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import CompanyRecord, EditableRecord


class PeriodType(StrEnum):
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


class Target(EditableRecord):
    """A rep's target when `owner_user_id` is set, otherwise the territory's total."""

    __tablename__ = "targets"
    __table_args__ = (
        Index(None, "company_id", "period_start"),
        Index(
            "uq_targets_territory_period",
            "territory_id",
            "period_type",
            "period_start",
            unique=True,
            postgresql_where=text("owner_user_id IS NULL"),
        ),
        Index("uq_targets_owner_period", "owner_user_id", "period_type", "period_start", unique=True),
    )

    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"))
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    parent_target_id: Mapped[UUID | None] = mapped_column(ForeignKey("targets.id"), index=True)
    period_type: Mapped[PeriodType]
    period_start: Mapped[date]
    amount: Mapped[Decimal]
    currency: Mapped[str]
    # The highest amount whose attainment has been notified. Only a higher one is notified again.
    notified_amount: Mapped[Decimal | None]


class TargetRecomputation(CompanyRecord):
    """A queued recomputation of the targets that cover `owner_id` on `closed_on`."""

    __tablename__ = "target_recomputations"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    closed_on: Mapped[date]
