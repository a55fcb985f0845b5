from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.customers import merge, service, summary
from quotaline.customers.models import Customer
from quotaline.customers.overview import CustomerOverviewRead, load_customer_overview
from quotaline.customers.schemas import (
    CustomerCreate,
    CustomerListParams,
    CustomerMerge,
    CustomerRead,
    CustomerSummaryRead,
    CustomerUpdate,
)

router = create_router("customers", "/customers")


@router.get("")
def list_customers(
    context: ReadContext, params: Annotated[CustomerListParams, Query()]
) -> Page[CustomerRead]:
    return service.list_customers(context, params)


@router.post("", status_code=201)
def create_customer(context: WriteContext, body: CustomerCreate) -> CustomerRead:
    return CustomerRead.model_validate(service.create_customer(context, body))


@router.get("/{id}")
def get_customer(context: ReadContext, id: UUID) -> CustomerRead:
    return CustomerRead.model_validate(get_readable_record(context, Customer, id))


@router.patch("/{id}")
def update_customer(context: WriteContext, id: UUID, body: CustomerUpdate) -> CustomerRead:
    return CustomerRead.model_validate(service.update_customer(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_customer(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_customer(context, id, version)


@router.get("/{id}/overview")
def get_customer_overview(context: ReadContext, id: UUID) -> CustomerOverviewRead:
    return load_customer_overview(context, id)


@router.get("/{id}/summary")
def get_customer_summary(context: ReadContext, id: UUID) -> CustomerSummaryRead:
    return summary.compute_customer_summary(context, id)


@router.post("/{id}/merge")
def merge_customers(context: WriteContext, id: UUID, body: CustomerMerge) -> CustomerRead:
    return CustomerRead.model_validate(merge.merge_customers(context, id, body))
