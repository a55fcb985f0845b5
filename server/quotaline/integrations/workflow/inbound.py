"""Lets a website or the workflow engine create leads with a revocable token."""

import hashlib
import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import resolve_owner_id
from quotaline.companies.models import Company
from quotaline.core.errors import NotFoundError, UnauthenticatedError
from quotaline.core.settings import get_settings
from quotaline.integrations.models import InboundToken
from quotaline.integrations.workflow.schemas import (
    InboundLeadCreate,
    InboundTokenRead,
    IssuedInboundTokenRead,
)
from quotaline.leads.models import Lead
from quotaline.leads.schemas import LeadCreate
from quotaline.leads.service import create_lead
from quotaline.users.models import Role, User

INBOUND_PATH = "/inbound/leads"
TOKEN_PREFIX = "qlin_"


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def find_token(context: Context) -> InboundToken | None:
    context.require_admin("manage the inbound token")
    return context.session.scalar(select(InboundToken).where(InboundToken.company_id == context.company.id))


def describe_token(inbound_token: InboundToken | None) -> InboundTokenRead:
    return InboundTokenRead(
        url=get_settings().public_url + INBOUND_PATH,
        owner_id=inbound_token.owner_id if inbound_token else None,
        created_at=inbound_token.created_at if inbound_token else None,
    )


def revoke_token(context: Context) -> None:
    context.require_admin("manage the inbound token")
    context.session.execute(delete(InboundToken).where(InboundToken.company_id == context.company.id))


def issue_token(context: Context, owner_id: UUID) -> IssuedInboundTokenRead:
    """Replace the company's token."""
    revoke_token(context)
    token = TOKEN_PREFIX + secrets.token_urlsafe(32)
    inbound_token = InboundToken(
        company_id=context.company.id,
        token_hash=hash_token(token),
        owner_id=resolve_owner_id(context, owner_id),
    )
    context.session.add(inbound_token)
    context.session.flush()
    return IssuedInboundTokenRead(**dict(describe_token(inbound_token)), token=token)


def change_owner(context: Context, owner_id: UUID) -> InboundTokenRead:
    inbound_token = find_token(context)
    if inbound_token is None:
        raise NotFoundError("the company has no inbound token")
    inbound_token.owner_id = resolve_owner_id(context, owner_id)
    return describe_token(inbound_token)


def authenticate_inbound_token(session: Session, token: str) -> Context:
    """Act as the configured owner, or as an admin once that owner is deactivated, so no lead is lost."""
    row = session.execute(
        select(User, Company)
        .join(Company, Company.id == User.company_id)
        .join(InboundToken, InboundToken.company_id == Company.id)
        .where(InboundToken.token_hash == hash_token(token), User.active)
        .where((User.id == InboundToken.owner_id) | (User.role == Role.ADMIN))
        .order_by(User.id != InboundToken.owner_id, User.created_at)
        .limit(1)
    ).first()
    if row is None:
        raise UnauthenticatedError("unauthenticated", "the inbound token is unknown or was revoked")
    return Context(session, *row)


def create_inbound_lead(session: Session, token: str, body: InboundLeadCreate) -> Lead:
    context = authenticate_inbound_token(session, token)
    return create_lead(context, LeadCreate.model_validate(body.model_dump(exclude_none=True)))
