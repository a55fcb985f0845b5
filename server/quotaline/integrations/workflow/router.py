from uuid import UUID

from quotaline.auth.dependencies import BearerToken, ReadContext, WriteContext
from quotaline.core.routing import DatabaseSession, create_router
from quotaline.integrations.dependencies import Transactions
from quotaline.integrations.workflow import inbound, retry
from quotaline.integrations.workflow.schemas import (
    InboundLeadCreate,
    InboundLeadRead,
    InboundTokenCreate,
    InboundTokenRead,
    IssuedInboundTokenRead,
    RoutingProgressRead,
    RoutingResultRead,
)

TOKEN_PATH = "/integrations/workflow/inbound-token"

router = create_router("integrations")


@router.get("/leads/{id}/routing")
def get_routing_progress(context: ReadContext, id: UUID) -> RoutingProgressRead:
    return retry.get_routing_progress(context, id)


@router.post("/leads/{id}/routing")
async def retry_routing(transactions: Transactions, id: UUID) -> RoutingResultRead:
    return await retry.retry_routing(transactions, id)


@router.get(TOKEN_PATH)
def get_inbound_token(context: ReadContext) -> InboundTokenRead:
    return inbound.describe_token(inbound.find_token(context))


# ReadContext ignores Idempotency-Key, which would store the response and with it the token.
@router.post(TOKEN_PATH, status_code=201)
def issue_inbound_token(context: ReadContext, body: InboundTokenCreate) -> IssuedInboundTokenRead:
    return inbound.issue_token(context, body.owner_id)


@router.patch(TOKEN_PATH)
def change_inbound_owner(context: WriteContext, body: InboundTokenCreate) -> InboundTokenRead:
    return inbound.change_owner(context, body.owner_id)


@router.delete(TOKEN_PATH, status_code=204)
def revoke_inbound_token(context: WriteContext) -> None:
    inbound.revoke_token(context)


@router.post(inbound.INBOUND_PATH, status_code=201)
def create_inbound_lead(
    session: DatabaseSession, token: BearerToken, body: InboundLeadCreate
) -> InboundLeadRead:
    """Create a lead. The bearer token is the company's inbound token, not a session token."""
    return InboundLeadRead(id=inbound.create_inbound_lead(session, token, body).id)
