"""Claims due routing requests in the worker."""

import asyncio
import time
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations.models import Integration, IntegrationKind, RoutingRequest
from quotaline.integrations.storage import find_integration
from quotaline.integrations.workflow.attempts import RoutingBatch, apply_outcomes, prepare_batch, send_batch

RETRY_INTERVAL = timedelta(minutes=15)
MAX_RETRY_COUNT = 4
# Also the number of concurrent calls that one worker makes to an engine.
BATCH_SIZE = 20


def claim_batch(company_id: UUID) -> RoutingBatch | None:
    """Count each attempt and schedule its retry before the call, so a crash can add or lose no retry."""
    now = get_current_time()
    with open_transaction() as session:
        integration = find_integration(session, company_id, IntegrationKind.WORKFLOW)
        if integration is None or not integration.enabled:
            return None
        requests = session.scalars(
            select(RoutingRequest)
            .where(RoutingRequest.company_id == company_id, RoutingRequest.next_attempt_at <= now)
            .order_by(RoutingRequest.is_bulk, RoutingRequest.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for request in requests:
            has_retry_left = request.attempt_count < MAX_RETRY_COUNT
            request.next_attempt_at = now + RETRY_INTERVAL if has_retry_left else None
            request.attempt_count += 1
        lead_ids = [request.lead_id for request in requests]
        return prepare_batch(session, integration, lead_ids) if lead_ids else None


def route_next_batch(company_id: UUID) -> bool:
    """Attempt the company's next due leads. Return False when none was due."""
    batch = claim_batch(company_id)
    if batch is None:
        return False
    outcomes = asyncio.run(send_batch(batch))
    with open_transaction() as session:
        apply_outcomes(session, batch, outcomes)
    return True


def find_companies_with_due_requests() -> list[UUID]:
    """The company that has waited longest since an attempt comes first."""
    has_due_request = exists().where(
        RoutingRequest.company_id == Integration.company_id,
        RoutingRequest.next_attempt_at <= get_current_time(),
    )
    with open_transaction() as session:
        return list(
            session.scalars(
                select(Integration.company_id)
                .where(Integration.kind == IntegrationKind.WORKFLOW, Integration.enabled, has_due_request)
                .order_by(Integration.last_checked_at.nulls_first())
            )
        )


def drain_routing_queue(time_budget: timedelta) -> None:
    """Give each company one batch in turn, and free the worker once `time_budget` is spent."""
    deadline = time.monotonic() + time_budget.total_seconds()
    company_ids = find_companies_with_due_requests()
    while company_ids and time.monotonic() < deadline:
        company_id = company_ids.pop(0)
        if route_next_batch(company_id):
            company_ids.append(company_id)
