"""One routing attempt in three steps: prepare it in a transaction, call the engine, apply the reply."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.models import Integration, RoutingRequest
from quotaline.integrations.storage import load_config, record_status
from quotaline.integrations.workflow.config import WorkflowConfig
from quotaline.integrations.workflow.notifications import notify_about_moved_leads
from quotaline.integrations.workflow.schemas import WebhookUser
from quotaline.integrations.workflow.webhook import send_event
from quotaline.leads.models import Lead, RoutingStatus
from quotaline.leads.schemas import LeadRead
from quotaline.users.models import User

EngineOutcome = Mapping[str, object] | ConnectorError


@dataclass(frozen=True)
class RoutingBatch:
    integration: Integration
    lead_ids: list[UUID]
    # Leaves out the leads that no longer await routing.
    event_data_by_lead_id: dict[UUID, dict[str, object]]


def is_awaiting_routing(lead: Lead) -> bool:
    is_with_creator = lead.owner_id == lead.created_by_id
    return lead.routing_status is RoutingStatus.PENDING and lead.is_open and is_with_creator


def load_users(session: Session, company_id: UUID) -> Sequence[User]:
    return session.scalars(select(User).where(User.company_id == company_id).order_by(User.id)).all()


def prepare_batch(session: Session, integration: Integration, lead_ids: list[UUID]) -> RoutingBatch:
    users = load_users(session, integration.company_id)
    users_by_id = {user.id: WebhookUser.model_validate(user) for user in users}
    candidates = [users_by_id[user.id] for user in users if user.active]
    event_data_by_lead_id: dict[UUID, dict[str, object]] = {
        lead.id: {
            "lead": LeadRead.model_validate(lead),
            "creator": users_by_id[lead.created_by_id],
            "candidates": candidates,
        }
        for lead in session.scalars(select(Lead).where(Lead.id.in_(lead_ids)))
        if is_awaiting_routing(lead)
    }
    return RoutingBatch(integration, lead_ids, event_data_by_lead_id)


async def send_batch(batch: RoutingBatch) -> dict[UUID, EngineOutcome]:
    config = load_config(batch.integration, WorkflowConfig)

    async def send_lead(lead_id: UUID, data: dict[str, object]) -> tuple[UUID, EngineOutcome]:
        try:
            return lead_id, await send_event(config, f"lead_{lead_id.hex}", "lead.created", data)
        except ConnectorError as error:
            return lead_id, error

    return dict(await asyncio.gather(*(send_lead(*item) for item in batch.event_data_by_lead_id.items())))


def resolve_owner(outcome: EngineOutcome, users: Sequence[User]) -> User:
    if isinstance(outcome, ConnectorError):
        raise outcome
    owner_key = outcome.get("ownerId") or outcome.get("ownerEmail")
    if not isinstance(owner_key, str):
        raise ConnectorError(messages.OWNER_MISSING)
    owner = next((user for user in users if owner_key.strip().lower() in (str(user.id), user.email)), None)
    if owner is None:
        raise ConnectorError(messages.OWNER_UNKNOWN)
    if not owner.active:
        raise ConnectorError(messages.OWNER_DEACTIVATED.format(name=owner.display_name))
    return owner


def lock_queued_leads(session: Session, lead_ids: list[UUID]) -> list[tuple[Lead, RoutingRequest]]:
    leads = session.scalars(
        select(Lead).where(Lead.id.in_(lead_ids)).order_by(Lead.id).with_for_update(key_share=True)
    ).all()
    requests = session.scalars(select(RoutingRequest).where(RoutingRequest.lead_id.in_(lead_ids)))
    requests_by_lead_id = {request.lead_id: request for request in requests}
    return [(lead, requests_by_lead_id[lead.id]) for lead in leads if lead.id in requests_by_lead_id]


def apply_outcomes(
    session: Session, batch: RoutingBatch, outcomes: dict[UUID, EngineOutcome]
) -> dict[UUID, User | LocalizedText]:
    """Return each attempted lead's new owner or error message. Routing never changes `version`."""
    # Saving the integration locks its row before any lead, so this does too.
    session.get(Integration, batch.integration.id, with_for_update=True)
    users = load_users(session, batch.integration.company_id)
    results: dict[UUID, User | LocalizedText] = {}
    moved_leads: list[tuple[Lead, bool]] = []
    for lead, request in lock_queued_leads(session, batch.lead_ids):
        if lead.id not in outcomes or not is_awaiting_routing(lead):
            lead.routing_status = None
            session.delete(request)
            continue
        try:
            owner = results[lead.id] = resolve_owner(outcomes[lead.id], users)
        except ConnectorError as error:
            request.last_error = results[lead.id] = error.message
            continue
        lead.routing_status = RoutingStatus.ROUTED
        session.delete(request)
        if owner.id != lead.owner_id:
            lead.owner_id = owner.id
            lead.routed_at = get_current_time()
            moved_leads.append((lead, request.is_bulk))

    notify_about_moved_leads(session, moved_leads)
    if results:
        errors = [result for result in results.values() if isinstance(result, LocalizedText)]
        message = errors[0] if errors else messages.LEAD_ROUTED
        record_status(session, batch.integration, ok=not errors, message=message)
    return results
