from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Percent,
    RecordCreate,
    RecordUpdate,
    WithoutNul,
)
from quotaline.stages.models import DEFAULT_STALE_DAYS, StageKind

MAX_OPEN_STAGE_COUNT = 20

RequirableField = Literal["amount", "expectedClose", "lineItems"]
RequiredFields = Annotated[list[RequirableField], AfterValidator(lambda names: sorted(set(names)))]
StageName = Annotated[str, StringConstraints(min_length=1, max_length=60), WithoutNul]
StageOrder = Annotated[int, Field(ge=0, le=1000, description="The index among the open stages.")]
StaleDays = Annotated[int, Field(ge=1, le=365)]


class StageRead(EditableRecordRead):
    company_id: UUID
    name: str
    order: int
    default_probability: int
    required_fields: list[RequirableField]
    kind: StageKind
    stale_days: int


class StageCreate(RecordCreate):
    name: StageName
    order: StageOrder | None = Field(default=None, description="Defaults to after the last open stage.")
    default_probability: Percent
    required_fields: RequiredFields = Field(default_factory=list)
    kind: StageKind = StageKind.OPEN
    stale_days: StaleDays = DEFAULT_STALE_DAYS


class StageUpdate(RecordUpdate):
    name: StageName = OMITTED
    order: StageOrder = OMITTED
    default_probability: Percent = OMITTED
    required_fields: RequiredFields = OMITTED
    stale_days: StaleDays = OMITTED
