"""Route dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from quotaline.access.context import Context
from quotaline.auth.sessions import authenticate_token
from quotaline.core.errors import UnauthenticatedError
from quotaline.core.idempotency import IdempotentRequest, claim_idempotency_key, hash_request
from quotaline.core.routing import DatabaseSession
from quotaline.history.recording import set_history_actor


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> str:
    if credentials is None:
        raise UnauthenticatedError("unauthenticated", "the Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_idempotent_request(
    request: Request,
    key: Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)] = None,
) -> IdempotentRequest | None:
    return IdempotentRequest(key, await hash_request(request)) if key else None


def get_read_context(request: Request, token: BearerToken, session: DatabaseSession) -> Context:
    context = authenticate_token(session, token)
    request.state.user_id = context.user.id
    return context


def get_write_context(
    request: Request,
    token: BearerToken,
    idempotent_request: Annotated[IdempotentRequest | None, Depends(get_idempotent_request)],
    session: DatabaseSession,
) -> Context:
    context = get_read_context(request, token, session)
    set_history_actor(session, context.user.id)
    if idempotent_request:
        claim_idempotency_key(session, context.user.id, idempotent_request)
        request.state.idempotent_request = idempotent_request
    return context


ReadContext = Annotated[Context, Depends(get_read_context)]
WriteContext = Annotated[Context, Depends(get_write_context)]
