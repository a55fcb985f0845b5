"""For routes that call an outside system, and so must hold no database connection while they wait."""

from collections.abc import Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from quotaline.access.context import Context
from quotaline.auth.dependencies import BearerToken
from quotaline.auth.sessions import authenticate_token
from quotaline.core.database import open_transaction

ResultT = TypeVar("ResultT")


class TransactionRunner:
    def __init__(self, request: Request, token: BearerToken) -> None:
        self.semaphore = request.app.state.connection_semaphore
        self.token = token

    async def run(self, operation: Callable[[Context], ResultT]) -> ResultT:
        """Authenticate the caller and run `operation` in a transaction of its own."""

        def run_in_transaction() -> ResultT:
            with open_transaction() as session:
                return operation(authenticate_token(session, self.token))

        async with self.semaphore:
            return await run_in_threadpool(run_in_transaction)


Transactions = Annotated[TransactionRunner, Depends()]
