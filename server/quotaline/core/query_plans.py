"""Decides which statements PostgreSQL may run from a stored plan.

Planning a short query takes about as long as running it. A stored plan cannot know a filter's selectivity,
however, so only writes and lookups by key are prepared. Every other query is planned for its values.
"""

from typing import Any, TypeVar

from psycopg import Cursor, ServerCursor
from sqlalchemy import Executable
from sqlalchemy.engine.default import DefaultExecutionContext

KEY_LOOKUP_OPTION = "is_key_lookup"

StatementT = TypeVar("StatementT", bound=Executable)


def mark_key_lookup(statement: StatementT) -> StatementT:
    """For a query whose best plan is the same for all parameter values."""
    return statement.execution_options(**{KEY_LOOKUP_OPTION: True})


def execute_unprepared(cursor: Cursor, sql: Any, parameters: Any, context: DefaultExecutionContext) -> bool:
    """A `do_execute` listener. False leaves the statement to psycopg, which prepares it once it repeats."""
    if (
        context.is_crud
        or context.execution_options.get(KEY_LOOKUP_OPTION)
        or isinstance(cursor, ServerCursor)
    ):
        return False
    cursor.execute(sql, parameters, prepare=False)
    return True
