"""Session tokens: a JWT that names a session row."""

from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.auth.models import UserSession
from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.encryption import derive_key
from quotaline.core.errors import UnauthenticatedError
from quotaline.core.query_plans import mark_key_lookup
from quotaline.events.signals import signal_sign_out
from quotaline.users.models import User

SESSION_LIFETIME = timedelta(days=30)
# Limits the writes that extend a session.
LAST_USED_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

SELECT_CALLER = mark_key_lookup(
    select(User, Company, UserSession)
    .join(Company, Company.id == User.company_id)
    .outerjoin(UserSession, (UserSession.user_id == User.id) & (UserSession.id == bindparam("session_id")))
    .where(User.id == bindparam("user_id"))
)


@cache
def load_signing_key() -> jwt.Key:
    return jwt.Key.load(derive_key("session tokens"), TOKEN_ALGORITHM)


def create_session_token(session: Session, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id)
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


@lru_cache(maxsize=4096)
def decode_session_token(token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id. A token has no expiry: its session row decides."""
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthenticatedError("unauthenticated", "the session token is invalid") from error
    return UUID(claims["sub"]), UUID(claims["sid"])


def authenticate_token(session: Session, token: str) -> Context:
    user_id, session_id = decode_session_token(token)
    row = session.execute(SELECT_CALLER, {"user_id": user_id, "session_id": session_id}).first()
    if row is None:
        raise UnauthenticatedError("unauthenticated", "the session token names an unknown user")
    user, company, user_session = row
    if not user.active:
        raise UnauthenticatedError("user_deactivated", f"user {user.id} is deactivated")
    now = get_current_time()
    if user_session is None or now - user_session.last_used_at > SESSION_LIFETIME:
        raise UnauthenticatedError("unauthenticated", "the session has ended")
    if now - user_session.last_used_at > LAST_USED_RESOLUTION:
        user_session.last_used_at = now
        # A separate transaction, so that the row lock is not held for the whole request.
        session.commit()
    return Context(session, user, company)


def delete_session(session: Session, token: str) -> None:
    user_id, session_id = decode_session_token(token)
    session.execute(delete(UserSession).where(UserSession.id == session_id))
    if company_id := session.scalar(select(User.company_id).where(User.id == user_id)):
        signal_sign_out(session, company_id, user_id)


def delete_user_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))
