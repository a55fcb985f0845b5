"""The stored steps of a sign-in."""

import hashlib
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from quotaline.auth.models import SignInAttempt
from quotaline.auth.provider import Identity
from quotaline.auth.schemas import AuthorizeParams, SessionCreate
from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.errors import FieldError, NotFoundError, RateLimitError, UnauthenticatedError
from quotaline.core.settings import get_settings

MAX_STARTS_PER_MINUTE = 120
ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(seconds=60)


def find_company(session: Session, slug: str | None) -> Company:
    statement = select(Company).limit(2)
    if slug:
        statement = statement.where(Company.slug == slug.strip().lower())
    companies = session.scalars(statement).all()
    if not companies:
        raise NotFoundError(f"no company has the slug {slug!r}" if slug else "the server has no company")
    if len(companies) > 1:
        raise FieldError("company", "company_required", "company is required on a server with several")
    return companies[0]


def check_start_rate(session: Session, client_address: str) -> None:
    """Count in PostgreSQL, so that the limit spans API processes and holds without Redis."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"sign-in {client_address}"))))
    start_count = session.execute(
        select(func.count()).where(
            SignInAttempt.client_address == client_address,
            SignInAttempt.created_at > get_current_time() - timedelta(minutes=1),
        )
    ).scalar_one()
    if start_count >= MAX_STARTS_PER_MINUTE:
        raise RateLimitError(
            "rate_limited", f"an address may start {MAX_STARTS_PER_MINUTE} sign-ins a minute"
        )


def start_attempt(params: AuthorizeParams, client_address: str) -> tuple[Company, SignInAttempt]:
    if params.redirect_uri not in get_settings().app_redirect_uris:
        raise FieldError("redirectUri", "redirect_uri_not_allowed", "redirectUri is not in APP_REDIRECT_URIS")
    with open_transaction() as session:
        check_start_rate(session, client_address)
        company = find_company(session, params.company)
        attempt = SignInAttempt(
            company_id=company.id,
            client_address=client_address,
            app_redirect_uri=params.redirect_uri,
            app_state=params.state,
            app_code_challenge=params.code_challenge,
            provider_state=secrets.token_urlsafe(32),
            provider_nonce=secrets.token_urlsafe(32),
            provider_code_verifier=secrets.token_urlsafe(48),
            issuer=company.oidc_issuer,
        )
        session.add(attempt)
    return company, attempt


def claim_attempt(provider_state: str) -> tuple[Company, SignInAttempt]:
    with open_transaction() as session:
        attempt = session.scalar(
            update(SignInAttempt)
            .where(SignInAttempt.provider_state == provider_state)
            .values(provider_state=None)
            .returning(SignInAttempt)
        )
        if attempt is None:
            raise FieldError("state", "invalid_state", "state is unknown or was used; start a new sign-in")
        return session.get_one(Company, attempt.company_id), attempt


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def issue_code(attempt: SignInAttempt, identity: Identity) -> str:
    code = secrets.token_urlsafe(32)
    with open_transaction() as session:
        session.add(attempt)
        attempt.code_hash = hash_code(code)
        attempt.code_issued_at = get_current_time()
        attempt.subject = identity.subject
        attempt.verified_email = identity.verified_email
    return code


def redeem_code(session: Session, body: SessionCreate) -> SignInAttempt:
    attempt = session.scalar(
        update(SignInAttempt)
        .where(
            SignInAttempt.code_hash == hash_code(body.code),
            SignInAttempt.code_issued_at > get_current_time() - CODE_LIFETIME,
            SignInAttempt.app_code_challenge == create_s256_code_challenge(body.code_verifier),
        )
        .values(code_hash=None)
        .returning(SignInAttempt)
    )
    if attempt is None:
        raise UnauthenticatedError(
            "invalid_code", "code is unknown, used or expired, or codeVerifier is wrong"
        )
    return attempt
