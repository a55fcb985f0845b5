from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord

DEFAULT_STALE_DAYS = 14


class StageKind(StrEnum):
    OPEN = "open"
    WON = "won"
    LOST = "lost"


class Stage(EditableRecord):
    __tablename__ = "stages"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    order: Mapped[int]
    default_probability: Mapped[int]
    # JSON names of opportunity fields.
    required_fields: Mapped[list[str]] = mapped_column(default=list)
    kind: Mapped[StageKind]
    stale_days: Mapped[int] = mapped_column(default=DEFAULT_STALE_DAYS)
