from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.targets import service, splits
from quotaline.targets.models import Target
from quotaline.targets.progress import compute_target_progress
from quotaline.targets.schemas import (
    SplitRead,
    SplitUpdate,
    TargetCopy,
    TargetCreate,
    TargetListParams,
    TargetProgress,
    TargetRead,
    TargetUpdate,
)

router = create_router("targets", "/targets")


@router.get("")
def list_targets(context: ReadContext, params: Annotated[TargetListParams, Query()]) -> Page[TargetRead]:
    return service.list_targets(context, params)


@router.post("", status_code=201)
def create_target(context: WriteContext, body: TargetCreate) -> TargetRead:
    return TargetRead.model_validate(service.create_target(context, body))


@router.get("/{id}")
def get_target(context: ReadContext, id: UUID) -> TargetRead:
    return TargetRead.model_validate(get_readable_record(context, Target, id))


@router.patch("/{id}")
def update_target(context: WriteContext, id: UUID, body: TargetUpdate) -> TargetRead:
    return TargetRead.model_validate(service.update_target(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_target(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_target(context, id, version)


@router.put("/{id}/children")
def replace_target_children(context: WriteContext, id: UUID, body: SplitUpdate) -> SplitRead:
    return splits.replace_children(context, id, body)


@router.post("/{id}/copy", status_code=201)
def copy_target(context: WriteContext, id: UUID, body: TargetCopy) -> SplitRead:
    return splits.copy_target(context, id, body)


@router.get("/{id}/progress")
def get_target_progress(context: ReadContext, id: UUID) -> TargetProgress:
    return compute_target_progress(context, id)
