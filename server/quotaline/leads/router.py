from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.customers.duplicates import CustomerMatches
from quotaline.leads import conversion, service
from quotaline.leads.conversion_schemas import ConversionConflictRead, LeadConvert
from quotaline.leads.models import Lead
from quotaline.leads.redaction import build_write_response
from quotaline.leads.schemas import LeadCountsRead, LeadCreate, LeadListParams, LeadRead, LeadUpdate

router = create_router("leads", "/leads")


@router.get("")
def list_leads(context: ReadContext, params: Annotated[LeadListParams, Query()]) -> Page[LeadRead]:
    """`sort=dueAt` puts leads with a due time first, then the others, newest first."""
    return service.list_leads(context, params)


@router.get("/counts")
def count_leads(context: ReadContext, params: Annotated[LeadListParams, Query()]) -> LeadCountsRead:
    """Count the leads that the list's filters match, by status."""
    return service.count_leads(context, params)


@router.post("", status_code=201)
def create_lead(context: WriteContext, body: LeadCreate) -> LeadRead:
    return LeadRead.model_validate(service.create_lead(context, body))


@router.get("/{id}")
def get_lead(context: ReadContext, id: UUID) -> LeadRead:
    return LeadRead.model_validate(get_readable_record(context, Lead, id))


@router.patch("/{id}")
def update_lead(context: WriteContext, id: UUID, body: LeadUpdate) -> LeadRead:
    return build_write_response(context, service.update_lead(context, id, body), body.get_changes())


@router.delete("/{id}", status_code=204)
def delete_lead(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_lead(context, id, version)


@router.get("/{id}/matching-customers")
def list_matching_customers(context: ReadContext, id: UUID) -> CustomerMatches:
    """Run a conversion's duplicate check, for the customers that a device has not cached."""
    return conversion.find_lead_matches(context, get_readable_record(context, Lead, id))


@router.post("/{id}/convert", responses={409: {"model": ConversionConflictRead}})
def convert_lead(context: WriteContext, id: UUID, body: LeadConvert) -> LeadRead:
    lead = conversion.convert_lead(context, id, body)
    return build_write_response(context, lead, conversion.CONVERSION_FIELD_NAMES)
