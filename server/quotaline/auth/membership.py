"""Maps a provider's identity to a user."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.auth.models import SignInAttempt
from quotaline.core.clock import get_current_time
from quotaline.core.errors import ForbiddenError
from quotaline.users.models import User


def find_user(session: Session, attempt: SignInAttempt) -> User | None:
    """Return the user bound to the identity, otherwise the unbound invitation of its verified email."""
    company_users = select(User).where(User.company_id == attempt.company_id).with_for_update(key_share=True)
    # Locked first: a concurrent first sign-in of the same identity is then visible to the next query.
    invited_user = session.scalar(
        company_users.where(User.email == attempt.verified_email, User.oidc_subject.is_(None))
    )
    bound_user = session.scalar(
        company_users.where(User.oidc_issuer == attempt.issuer, User.oidc_subject == attempt.subject)
    )
    return bound_user or invited_user


def bind_member(session: Session, attempt: SignInAttempt) -> User:
    user = find_user(session, attempt)
    if user is None or not user.active:
        reason = "matches no active user" if attempt.verified_email else "has no verified email"
        raise ForbiddenError(f"the provider's account {reason}", code="no_membership")
    user.oidc_issuer = attempt.issuer
    user.oidc_subject = attempt.subject
    user.first_signed_in_at = user.first_signed_in_at or get_current_time()
    return user
