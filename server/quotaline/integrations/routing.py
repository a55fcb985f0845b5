"""Queues new leads for the workflow engine. `workflow/attempts.py` processes the queue."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, exists, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.core.jobs import enqueue_after_commit
from quotaline.core.query_plans import mark_key_lookup
from quotaline.events.signals import signal_company
from quotaline.integrations.models import Integration, IntegrationKind, RoutingRequest
from quotaline.leads.models import Lead, RoutingStatus

SELECT_IS_ROUTING_ENABLED = mark_key_lookup(
    select(
        exists().where(
            Integration.company_id == bindparam("company_id"),
            Integration.kind == IntegrationKind.WORKFLOW,
            Integration.enabled,
        )
    )
)


def is_routing_enabled(session: Session, company_id: UUID) -> bool:
    return bool(session.scalar(SELECT_IS_ROUTING_ENABLED, {"company_id": company_id}))


def request_routing(session: Session, leads: Sequence[Lead]) -> None:
    """Flag and queue newly inserted `leads` of one company, except those given an owner by hand."""
    unassigned_leads = [lead for lead in leads if lead.owner_id == lead.created_by_id]
    if not unassigned_leads or not is_routing_enabled(session, leads[0].company_id):
        return
    for lead in unassigned_leads:
        lead.routing_status = RoutingStatus.PENDING
    session.flush()
    queue_routing_requests(session, leads[0].company_id, [lead.id for lead in unassigned_leads])


def queue_routing_requests(session: Session, company_id: UUID, lead_ids: Sequence[UUID]) -> None:
    """Queue leads that are already stored as routing pending, in one statement."""
    is_bulk = len(lead_ids) > 1
    rows = select(
        func.unnest(literal(list(lead_ids), ARRAY(Uuid))),
        literal(company_id),
        literal(is_bulk),
        literal(get_current_time()),
    )
    session.execute(
        insert(RoutingRequest).from_select(["lead_id", "company_id", "is_bulk", "next_attempt_at"], rows)
    )
    enqueue_after_commit(session, "route_new_leads", str(company_id))


def cancel_pending_routing(session: Session, company_id: UUID) -> None:
    """Leave every pending lead with its creator, so that none moves when routing is enabled again."""
    is_queued = Lead.id.in_(select(RoutingRequest.lead_id).where(RoutingRequest.company_id == company_id))
    session.execute(
        update(Lead).where(is_queued).values(routing_status=None),
        execution_options={"synchronize_session": False},
    )
    session.execute(delete(RoutingRequest).where(RoutingRequest.company_id == company_id))
    signal_company(session, company_id)
