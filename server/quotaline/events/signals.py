"""Signals tell connected apps to pull. They carry ids only, and are published after the commit."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from quotaline.core.database import run_after_commit
from quotaline.core.redis import get_redis
from quotaline.core.settings import get_settings


class Signal(BaseModel):
    company_id: UUID
    # A socket forwards the signal when these intersect its user's scope.
    owner_ids: set[UUID] = set()
    territory_ids: set[UUID] = set()
    # Reaches exactly these users, without their managers.
    user_ids: set[UUID] = set()
    # Reaches every socket of the company, and makes each reload its scope.
    is_company_wide: bool = False
    # A record was deleted or has other readers now, which only a complete pull detects.
    has_visibility_change: bool = False
    # Makes these users' sockets check that their session still exists.
    signed_out_user_ids: set[UUID] = set()


def get_signal_channel() -> str:
    return f"{get_settings().redis_namespace}signals"


def publish_after_commit(session: Session, signal: Signal) -> None:
    run_after_commit(session, lambda: get_redis().publish(get_signal_channel(), signal.model_dump_json()))


def signal_company(session: Session, company_id: UUID) -> None:
    """Signal every user of the company. Bulk statements, which the ORM does not track, call this."""
    publish_after_commit(session, Signal(company_id=company_id, is_company_wide=True))


def signal_sign_out(session: Session, company_id: UUID, user_id: UUID) -> None:
    """Close the sockets of the user's sessions that this transaction deletes."""
    publish_after_commit(session, Signal(company_id=company_id, signed_out_user_ids={user_id}))
