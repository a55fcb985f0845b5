"""The engine, sessions and after-commit callbacks."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache

from sqlalchemy import Engine, create_engine, event
from sqlalchemy.orm import Session, SessionTransaction

from quotaline.core.query_plans import execute_unprepared
from quotaline.core.settings import get_settings

POOL_SIZE = 10
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


@cache
def get_engine() -> Engine:
    engine = create_engine(
        get_settings().sqlalchemy_url,
        pool_size=POOL_SIZE,
        # The overflow serves callers outside the request semaphore, such as WebSockets.
        max_overflow=5,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": 5,
            # JIT compilation costs more than these queries.
            "options": "-c timezone=UTC -c jit=off",
        },
    )
    event.listen(engine, "do_execute", execute_unprepared)
    return engine


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits when the block ends without an exception."""
    with create_session() as session:
        yield session
        session.commit()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Run `callback` once the transaction has committed. Its failure is logged and never raised."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception as error:
            logger.warning("after-commit callback failed: %s: %s", type(error).__name__, error)


@event.listens_for(Session, "after_transaction_end")
def discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)
