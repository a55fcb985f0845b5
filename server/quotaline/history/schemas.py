from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import Schema

TrackedEntity = Literal["leads", "customers", "opportunities", "targets"]


class FieldChangeRead(Schema):
    field: str
    old_value: Any
    new_value: Any


class HistoryEntryRead(Schema):
    id: UUID
    actor_id: UUID | None
    created_at: datetime
    changes: list[FieldChangeRead]


class HistoryParams(ListParams):
    entity: TrackedEntity
    record_id: UUID
