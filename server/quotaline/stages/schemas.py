from typing import Literal
from uuid import UUID

from quotaline.core.schemas import EditableRecordRead
from quotaline.stages.models import StageKind

RequirableField = Literal["amount", "expectedClose", "lineItems"]


class StageRead(EditableRecordRead):
    company_id: UUID
    name: str
    order: int
    default_probability: int
    required_fields: list[RequirableField]
    kind: StageKind
    stale_days: int
