from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import ListParams, Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.stages import service
from quotaline.stages.models import Stage
from quotaline.stages.schemas import StageCreate, StageRead, StageUpdate

router = create_router("stages", "/stages")


@router.get("")
def list_stages(context: ReadContext, params: Annotated[ListParams, Query()]) -> Page[StageRead]:
    return service.list_stages(context, params)


@router.post("", status_code=201)
def create_stage(context: WriteContext, body: StageCreate) -> StageRead:
    return StageRead.model_validate(service.create_stage(context, body))


@router.get("/{id}")
def get_stage(context: ReadContext, id: UUID) -> StageRead:
    return StageRead.model_validate(get_readable_record(context, Stage, id))


@router.patch("/{id}")
def update_stage(context: WriteContext, id: UUID, body: StageUpdate) -> StageRead:
    return StageRead.model_validate(service.update_stage(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_stage(
    context: WriteContext,
    id: UUID,
    version: Version,
    destination_id: Annotated[UUID | None, Query(alias="destinationStageId")] = None,
) -> None:
    """A stage that has opportunities needs `destinationStageId`, the open stage that takes them."""
    service.delete_stage(context, id, version, destination_id)
