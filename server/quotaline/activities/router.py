from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.activities import service
from quotaline.activities.models import Activity
from quotaline.activities.schemas import ActivityCreate, ActivityListParams, ActivityRead, ActivityUpdate
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version

router = create_router("activities", "/activities")


@router.get("")
def list_activities(
    context: ReadContext, params: Annotated[ActivityListParams, Query()]
) -> Page[ActivityRead]:
    return service.list_activities(context, params)


@router.post("", status_code=201)
def create_activity(context: WriteContext, body: ActivityCreate) -> ActivityRead:
    return ActivityRead.model_validate(service.create_activity(context, body))


@router.get("/{id}")
def get_activity(context: ReadContext, id: UUID) -> ActivityRead:
    return ActivityRead.model_validate(get_readable_record(context, Activity, id))


@router.patch("/{id}")
def update_activity(context: WriteContext, id: UUID, body: ActivityUpdate) -> ActivityRead:
    return ActivityRead.model_validate(service.update_activity(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_activity(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_activity(context, id, version)
