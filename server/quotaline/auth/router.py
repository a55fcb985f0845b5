from typing import Annotated

from fastapi import Query, Request, Response
from fastapi.responses import RedirectResponse

from quotaline.auth import service, sessions
from quotaline.auth.attempts import find_company, redeem_code
from quotaline.auth.dependencies import BearerToken
from quotaline.auth.membership import bind_member
from quotaline.auth.schemas import (
    AuthorizeParams,
    CallbackParams,
    CompanyParams,
    SessionCreate,
    SessionRead,
    SignInCompanyRead,
)
from quotaline.core.routing import DatabaseSession, create_router

NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = create_router("auth", "/auth")


@router.get("/company")
def get_sign_in_company(
    params: Annotated[CompanyParams, Query()], session: DatabaseSession
) -> SignInCompanyRead:
    """Answers 422 `company_required` when the app must ask for the company."""
    return SignInCompanyRead.model_validate(find_company(session, params.company))


@router.get("/authorize", status_code=302, response_class=RedirectResponse)
async def start_sign_in(params: Annotated[AuthorizeParams, Query()], request: Request) -> RedirectResponse:
    """Redirects to the company's OpenID provider."""
    url = await service.start_sign_in(params, request.client.host if request.client else "unknown")
    return RedirectResponse(url, 302, NO_STORE_HEADERS)


@router.get("/callback", status_code=302, response_class=RedirectResponse)
async def complete_sign_in(params: Annotated[CallbackParams, Query()]) -> RedirectResponse:
    """Redirects to the app with `state`, and with `code` or `error`.

    `error` is `access_denied` (the user cancelled), `provider_unavailable` or `sign_in_failed`.
    """
    return RedirectResponse(await service.complete_sign_in(params), 302, NO_STORE_HEADERS)


@router.post("/session")
def create_session(body: SessionCreate, response: Response, session: DatabaseSession) -> SessionRead:
    """Answers 401 `invalid_code`, or 403 `no_membership`."""
    user = bind_member(session, redeem_code(session, body))
    response.headers.update(NO_STORE_HEADERS)
    return SessionRead(token=sessions.create_session_token(session, user.id))


@router.delete("/session", status_code=204)
def delete_session(token: BearerToken, session: DatabaseSession) -> None:
    sessions.delete_session(session, token)
