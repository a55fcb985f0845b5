"""One transaction per request, committed before the response is sent."""

from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from sqlalchemy.orm import Session

from quotaline.core.app_version import check_app_version
from quotaline.core.database import create_session
from quotaline.core.errors import ErrorRead
from quotaline.core.idempotency import RepeatedRequest, store_response


async def get_session(request: Request) -> AsyncIterator[Session]:
    # Without the semaphore, requests that hold a connection wait for a thread while every thread
    # waits for a connection.
    async with request.app.state.connection_semaphore:
        session = create_session()
        request.state.session = session
        try:
            yield session
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


DatabaseSession = Annotated[Session, Depends(get_session)]


def commit_request(request: Request, response: Response) -> None:
    session: Session = request.state.session
    if idempotent_request := getattr(request.state, "idempotent_request", None):
        store_response(session, request.state.user_id, idempotent_request, response)
    session.commit()


class TransactionalRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_and_commit(request: Request) -> Response:
            check_app_version(request)
            try:
                response = await handle_request(request)
            except RepeatedRequest as repeated_request:
                return repeated_request.response
            if hasattr(request.state, "session"):
                await run_in_threadpool(commit_request, request, response)
            return response

        return handle_and_commit


def create_router(tag: str, prefix: str = "") -> APIRouter:
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=TransactionalRoute,
        responses={"4XX": {"model": ErrorRead, "description": "The request was refused"}},
    )
