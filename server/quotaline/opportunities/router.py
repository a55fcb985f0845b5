from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.opportunities import service, stage_moves
from quotaline.opportunities.models import Opportunity, StageChange
from quotaline.opportunities.schemas import (
    OpportunityCreate,
    OpportunityListParams,
    OpportunityRead,
    OpportunityUpdate,
    StageChangeListParams,
    StageChangeRead,
    StageTotalsRead,
)
from quotaline.opportunities.totals import compute_stage_totals

router = create_router("opportunities")

ListQuery = Annotated[OpportunityListParams, Query()]


@router.get("/opportunities")
def list_opportunities(context: ReadContext, params: ListQuery) -> Page[OpportunityRead]:
    return service.list_opportunities(context, params)


@router.post("/opportunities", status_code=201)
def create_opportunity(context: WriteContext, body: OpportunityCreate) -> OpportunityRead:
    return OpportunityRead.model_validate(service.create_opportunity(context, body))


@router.get("/opportunities/stage-totals")
def get_stage_totals(context: ReadContext, params: ListQuery) -> StageTotalsRead:
    """Count and add up, per stage, all pages of the list that these filters select."""
    return compute_stage_totals(context, params)


@router.get("/opportunities/{id}")
def get_opportunity(context: ReadContext, id: UUID) -> OpportunityRead:
    return OpportunityRead.model_validate(get_readable_record(context, Opportunity, id))


@router.patch("/opportunities/{id}")
def update_opportunity(context: WriteContext, id: UUID, body: OpportunityUpdate) -> OpportunityRead:
    return OpportunityRead.model_validate(service.update_opportunity(context, id, body))


@router.delete("/opportunities/{id}", status_code=204)
def delete_opportunity(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_opportunity(context, id, version)


@router.get("/stage-changes")
def list_stage_changes(
    context: ReadContext, params: Annotated[StageChangeListParams, Query()]
) -> Page[StageChangeRead]:
    return stage_moves.list_stage_changes(context, params)


@router.get("/stage-changes/{id}")
def get_stage_change(context: ReadContext, id: UUID) -> StageChangeRead:
    return StageChangeRead.model_validate(get_readable_record(context, StageChange, id))
