from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import (
    EditableRecord,
    Searchable,
    build_newest_first_index,
    build_search_index,
    build_working_set_indexes,
)
from quotaline.core.search import join_search_text

# A sort key is never null, so an undated activity sorts after every accepted date.
AFTER_EVERY_DATE = "'9999-01-01 00:00:00+00'::timestamp with time zone"


class ActivityType(StrEnum):
    CALL = "call"
    MEETING = "meeting"
    TASK = "task"
    EMAIL = "email"
    VISIT = "visit"


class CallOutcome(StrEnum):
    CONNECTED = "connected"
    NO_ANSWER = "no_answer"
    VOICEMAIL = "voicemail"
    WRONG_NUMBER = "wrong_number"


class Activity(Searchable, EditableRecord):
    __tablename__ = "activities"
    __table_args__ = (
        Index(
            "uq_activities_external_ref",
            "company_id",
            "external_ref",
            unique=True,
            postgresql_where=text("external_ref IS NOT NULL"),
        ),
        Index(None, "company_id", "completed_at", "id"),
        Index(
            "ix_activities_open_by_due_at",
            "company_id",
            text(f"COALESCE(due_at, {AFTER_EVERY_DATE})"),
            "id",
            postgresql_where=text("NOT done"),
        ),
        Index("ix_activities_by_due_at", "company_id", text(f"COALESCE(due_at, {AFTER_EVERY_DATE})"), "id"),
        Index(None, "company_id", "updated_at", "id"),
        build_search_index("activities"),
        build_newest_first_index("activities"),
        build_newest_first_index("activities", "customer_id"),
        *build_working_set_indexes(
            "activities", has_open_flag=True, visibility_columns=["customer_id", "lead_id", "opportunity_id"]
        ),
    )

    type: Mapped[ActivityType]
    subject: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime | None]
    done: Mapped[bool] = mapped_column(default=False)
    # Set exactly when `done` is true.
    completed_at: Mapped[datetime | None]
    outcome: Mapped[CallOutcome | None]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    customer_name: Mapped[str | None]
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id"), index=True)
    lead_name: Mapped[str | None]
    opportunity_id: Mapped[UUID | None] = mapped_column(ForeignKey("opportunities.id"), index=True)
    check_in_at: Mapped[datetime | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    # In metres.
    check_in_accuracy: Mapped[float | None]
    check_out_at: Mapped[datetime | None]
    result: Mapped[str | None]
    photo_urls: Mapped[list[str]] = mapped_column(default=list)
    external_ref: Mapped[str | None]
    is_open: Mapped[bool] = mapped_column(Computed("NOT done", persisted=True))

    def build_search_text(self) -> str:
        return join_search_text(self.subject, self.customer_name, self.lead_name)


DUE_AT_SORT_KEY = func.coalesce(Activity.due_at, text(AFTER_EVERY_DATE))
