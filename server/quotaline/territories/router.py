from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.territories import customers, deletion, service
from quotaline.territories.models import Territory
from quotaline.territories.schemas import (
    CustomerMoveCreate,
    CustomerMoveRead,
    TerritoryCreate,
    TerritoryCustomerCounts,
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
    return customers.count_customers(context)


@router.get("/{id}")
def get_territory(context: ReadContext, id: UUID) -> TerritoryRead:
    return TerritoryRead.model_validate(get_readable_record(context, Territory, id))


@router.patch("/{id}")
def update_territory(context: WriteContext, id: UUID, body: TerritoryUpdate) -> TerritoryRead:
    return TerritoryRead.model_validate(service.update_territory(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_territory(context: WriteContext, id: UUID, version: Version) -> None:
    """Delete the territory and its targets. It must hold no children and no customers."""
    deletion.delete_territory(context, id, version)


@router.post("/{id}/move-customers")
def move_territory_customers(context: WriteContext, id: UUID, body: CustomerMoveCreate) -> CustomerMoveRead:
    """Move the territory's own customers to another territory. They keep their owners."""
    return CustomerMoveRead(moved_count=customers.move_customers(context, id, body.destination_id))
