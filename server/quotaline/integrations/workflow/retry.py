"""The routing state of one lead, and a manager's retry."""

from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.core.errors import RuleError
from quotaline.core.localization import LocalizedText
from quotaline.integrations.dependencies import TransactionRunner
from quotaline.integrations.errors import IntegrationDisabledError
from quotaline.integrations.models import IntegrationKind, RoutingRequest
from quotaline.integrations.storage import find_integration
from quotaline.integrations.workflow.attempts import (
    RoutingBatch,
    apply_outcomes,
    is_awaiting_routing,
    prepare_batch,
    send_batch,
)
from quotaline.integrations.workflow.schemas import RoutingProgressRead, RoutingResultRead
from quotaline.leads.models import Lead


def build_not_pending_error(lead_id: UUID) -> RuleError:
    return RuleError("routing_not_pending", f"lead {lead_id} is not routing pending")


def get_routing_request(context: Context, lead_id: UUID) -> RoutingRequest:
    lead = get_readable_record(context, Lead, lead_id)
    request = context.session.get(RoutingRequest, lead_id)
    if request is None or not is_awaiting_routing(lead):
        raise build_not_pending_error(lead_id)
    return request


def get_routing_progress(context: Context, lead_id: UUID) -> RoutingProgressRead:
    request = get_routing_request(context, lead_id)
    return RoutingProgressRead(
        attempt_count=request.attempt_count,
        next_attempt_at=request.next_attempt_at,
        last_error=request.last_error and request.last_error.get_text(context.user.language),
    )


def prepare_retry(context: Context, lead_id: UUID) -> RoutingBatch:
    get_readable_record(context, Lead, lead_id)
    context.require_manager("retry routing")
    integration = find_integration(context.session, context.company.id, IntegrationKind.WORKFLOW)
    if integration is None or not integration.enabled:
        raise IntegrationDisabledError(IntegrationKind.WORKFLOW)
    get_routing_request(context, lead_id)
    return prepare_batch(context.session, integration, [lead_id])


async def retry_routing(transactions: TransactionRunner, lead_id: UUID) -> RoutingResultRead:
    """Make one attempt now. It neither uses up nor restarts the automatic retries."""
    batch, language = await transactions.run(
        lambda context: (prepare_retry(context, lead_id), context.user.language)
    )
    outcomes = await send_batch(batch)
    results = await transactions.run(lambda context: apply_outcomes(context.session, batch, outcomes))
    result = results.get(lead_id)
    if result is None:
        raise build_not_pending_error(lead_id)
    if isinstance(result, LocalizedText):
        return RoutingResultRead(owner_id=None, error=result.get_text(language))
    return RoutingResultRead(owner_id=result.id, error=None)
