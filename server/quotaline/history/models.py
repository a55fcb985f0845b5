from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import CompanyRecord, build_newest_first_index


class HistoryEntry(CompanyRecord):
    """The fields of one record that one write changed."""

    __tablename__ = "history_entries"
    __table_args__ = (build_newest_first_index("history_entries", "record_id"),)

    entity: Mapped[str]
    record_id: Mapped[UUID]
    # Null for a change that a background job made.
    actor_id: Mapped[UUID | None]
    # Objects with `field`, `oldValue` and `newValue`, in the record's JSON form.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
