"""What an API process knows about each open socket."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from quotaline.access.context import Scope, compute_scope
from quotaline.access.visibility import build_id_filter
from quotaline.auth.models import UserSession
from quotaline.auth.sessions import SESSION_LIFETIME, authenticate_token, decode_session_token
from quotaline.core.clock import get_current_time
from quotaline.core.database import create_session
from quotaline.events.audience import intersects_scope
from quotaline.events.signals import Signal
from quotaline.sync.modes import PullMode
from quotaline.territories.tree import load_territory_tree
from quotaline.users.models import Role, User


@dataclass(frozen=True)
class Access:
    is_admin: bool
    scope: Scope


@dataclass(eq=False)
class Subscriber:
    company_id: UUID
    user_id: UUID
    session_id: UUID
    # None once the session has ended or the user is deactivated.
    access: Access | None
    # An event instead of a queue: signals coalesce, so a slow client buffers nothing.
    wake_event: asyncio.Event = field(default_factory=asyncio.Event)
    # The pull that the signals since the last message call for.
    pull_mode: PullMode | None = None

    def add_signal(self, signal: Signal) -> None:
        if signal.is_company_wide or signal.has_visibility_change:
            self.pull_mode = PullMode.COMPLETE
        elif self.pull_mode is None:
            self.pull_mode = PullMode.RECENT

    def take_pull_mode(self) -> PullMode | None:
        pull_mode, self.pull_mode = self.pull_mode, None
        self.wake_event.clear()
        return pull_mode

    def is_addressed_by(self, signal: Signal) -> bool:
        if self.access is None:
            return False
        if signal.is_company_wide or self.user_id in signal.user_ids:
            return True
        if self.access.is_admin:
            return bool(signal.owner_ids or signal.territory_ids)
        return intersects_scope(self.access.scope, signal.owner_ids, signal.territory_ids)


def authenticate_subscriber(token: str) -> Subscriber:
    """Raise UnauthenticatedError unless `token` names a live session."""
    user_id, session_id = decode_session_token(token)
    with create_session() as session:
        context = authenticate_token(session, token)
        return Subscriber(context.company.id, user_id, session_id, Access(context.is_admin, context.scope))


def load_access_by_session_id(company_id: UUID, session_ids: Sequence[UUID]) -> dict[UUID, Access]:
    """Leave out the sessions that have ended and those of deactivated users."""
    statement = (
        select(UserSession.id, User)
        .join(User, User.id == UserSession.user_id)
        .where(
            build_id_filter(UserSession.id, session_ids),
            UserSession.last_used_at >= get_current_time() - SESSION_LIFETIME,
            User.active,
        )
    )
    with create_session() as session:
        tree = load_territory_tree(session, company_id)
        return {
            session_id: Access(user.role is Role.ADMIN, compute_scope(user, tree))
            for session_id, user in session.execute(statement)
        }
