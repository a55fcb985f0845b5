"""The two redirects of a sign-in. Each transaction ends before the provider is called."""

import logging

from authlib.common.urls import add_params_to_uri
from fastapi.concurrency import run_in_threadpool

from quotaline.auth.attempts import ATTEMPT_LIFETIME, claim_attempt, issue_code, start_attempt
from quotaline.auth.models import SignInAttempt
from quotaline.auth.provider import ProviderError, build_authorization_url, fetch_identity
from quotaline.auth.schemas import AuthorizeParams, CallbackParams
from quotaline.core.clock import get_current_time

logger = logging.getLogger(__name__)


def build_app_url(attempt: SignInAttempt, **params: str) -> str:
    return str(add_params_to_uri(attempt.app_redirect_uri, {"state": attempt.app_state, **params}))


def report_failure(attempt: SignInAttempt, error: ProviderError) -> str:
    logger.warning("sign-in to company %s failed with %s: %r", attempt.company_id, error.code, str(error))
    return build_app_url(attempt, error=error.code)


async def start_sign_in(params: AuthorizeParams, client_address: str) -> str:
    """Return the URL of the provider's page, or of the app when the provider is unavailable."""
    company, attempt = await run_in_threadpool(start_attempt, params, client_address)
    try:
        return await build_authorization_url(company, attempt)
    except ProviderError as error:
        return report_failure(attempt, error)


def get_provider_code(params: CallbackParams, attempt: SignInAttempt) -> str:
    if params.error or not params.code:
        error_code = "access_denied" if params.error == "access_denied" else "sign_in_failed"
        raise ProviderError(error_code, f"the provider sent no code; error is {params.error}")
    # RFC 9207: companies share the callback URL, so one provider's code must not be sent to another.
    if params.iss not in (None, attempt.issuer):
        raise ProviderError("sign_in_failed", f"iss is {params.iss}; expected {attempt.issuer}")
    if get_current_time() - attempt.created_at > ATTEMPT_LIFETIME:
        raise ProviderError("sign_in_failed", f"the attempt is older than {ATTEMPT_LIFETIME}")
    return params.code


async def complete_sign_in(params: CallbackParams) -> str:
    """Return the app's URL, with a one-time `code` or an `error`."""
    company, attempt = await run_in_threadpool(claim_attempt, params.state)
    try:
        identity = await fetch_identity(company, attempt, get_provider_code(params, attempt))
    except ProviderError as error:
        return report_failure(attempt, error)
    return build_app_url(attempt, code=await run_in_threadpool(issue_code, attempt, identity))
