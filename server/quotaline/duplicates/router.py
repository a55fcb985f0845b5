"""Duplicate warnings for forms, where a device's cache does not hold every readable record."""

from typing import Annotated

from fastapi import Query

from quotaline.auth.dependencies import ReadContext
from quotaline.core.routing import create_router
from quotaline.customers.duplicates import find_matching_customers
from quotaline.customers.schemas import CustomerRead
from quotaline.duplicates.schemas import CustomerDuplicateParams, LeadDuplicateParams
from quotaline.leads.duplicates import find_matching_leads
from quotaline.leads.schemas import LeadRead

router = create_router("duplicates", "/duplicates")


@router.get("/customers")
def list_duplicate_customers(
    context: ReadContext, params: Annotated[CustomerDuplicateParams, Query()]
) -> list[CustomerRead]:
    """List up to 10 readable customers with this name or phone."""
    matches = find_matching_customers(context, [params.name], [params.phone], params.excluded_id)
    return matches.matching_customers


@router.get("/leads")
def list_duplicate_leads(
    context: ReadContext, params: Annotated[LeadDuplicateParams, Query()]
) -> list[LeadRead]:
    """List up to 10 readable leads with this phone or email, or with this name and no different company."""
    return [LeadRead.model_validate(lead) for lead in find_matching_leads(context, params)]
