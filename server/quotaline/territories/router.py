from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.territories import deletion, service
from quotaline.territories.models import Territory
from quotaline.territories.schemas import (
    TerritoryCreate,
    TerritoryCustomerCounts,
    TerritoryDeleteParams,
    TerritoryListParams,
    TerritoryRead,
    TerritoryUpdate,
)

router = create_router("territories", "/territories")


@router.get("")
def list_territories(
    context: ReadContext, params: Annotated[TerritoryListParams, Query()]
) -> Page[TerritoryRead]:
    return service.list_territories(context, params)


@router.post("", status_code=201)
def create_territory(context: WriteContext, body: TerritoryCreate) -> TerritoryRead:
    return TerritoryRead.model_validate(service.create_territory(context, body))


@router.get("/customer-counts")
def count_territory_customers(context: ReadContext) -> TerritoryCustomerCounts:
    """Count the customers that the caller can read."""
    return service.count_customers(context)


@router.get("/{id}")
def get_territory(context: ReadContext, id: UUID) -> TerritoryRead:
    return TerritoryRead.model_validate(get_readable_record(context, Territory, id))


@router.patch("/{id}")
def update_territory(context: WriteContext, id: UUID, body: TerritoryUpdate) -> TerritoryRead:
    return TerritoryRead.model_validate(service.update_territory(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_territory(
    context: WriteContext, id: UUID, params: Annotated[TerritoryDeleteParams, Query()]
) -> None:
    """Delete the territory and its targets. It must have no children."""
    deletion.delete_territory(context, id, params)
