"""What each entity's import provides, and the bulk insert that they share."""

from abc import ABC, abstractmethod
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, ClassVar, Literal, Protocol, TypeVar

from psycopg import sql

from quotaline.access.context import Context
from quotaline.core.clock import get_current_time
from quotaline.core.models import EditableRecord
from quotaline.imports.references import ReferenceResolver
from quotaline.imports.rows import Row, RowSource
from quotaline.imports.schemas import ImportField, ImportOptions

ItemT = TypeVar("ItemT")

# One row to insert, by column name. All the rows of one insert have the same keys.
Values = dict[str, Any]
RelatedCounts = dict[Literal["territories", "customers", "products"], int]


class ProgressTracker(Protocol):
    def __call__(self, items: Sequence[ItemT], label: str, /) -> Iterable[ItemT]: ...


def skip_tracking(items: Sequence[ItemT], _label: str) -> Iterable[ItemT]:
    return items


@dataclass
class ImportJob:
    context: Context
    options: ImportOptions
    source: RowSource
    track_progress: ProgressTracker

    def insert_rows(self, model: type[EditableRecord], rows: Sequence[Values], **shared_values: Any) -> None:
        """COPY `rows` into the caller's company. No ORM default, listener or signal applies."""
        if not rows:
            return
        session = self.context.session
        now = get_current_time()
        shared_values |= {
            "company_id": self.context.company.id,
            "updated_by_id": self.context.user.id,
            "updated_at": now,
            "version": 1,
        }
        column_names = [*dict.fromkeys(["created_at", *shared_values, *rows[0]])]
        statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
            sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
        )
        session.flush()
        connection: Any = session.connection().connection.driver_connection
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for index, row in enumerate(self.track_progress(rows, f"Saving {model.__tablename__}")):
                # Distinct creation times keep the file's order in lists and exports.
                created_at = now - timedelta(microseconds=len(rows) - index)
                copy.write_row([*{"created_at": created_at, **shared_values, **row}.values()])


class Importer(ABC):
    # Each entry lists alternatives, of which the file needs one.
    required_fields: ClassVar[list[tuple[ImportField, ...]]]

    def __init__(self, job: ImportJob) -> None:
        self.job = job
        self.context = job.context
        self.resolvers: list[ReferenceResolver] = []

    @abstractmethod
    def build_values(self, row: Row) -> Values:
        """Validate `row` without writing, or raise one of the errors in `outcomes.py`."""

    @abstractmethod
    def save_rows(self, rows: list[Values]) -> None: ...

    def count_related_records(self, rows: list[Values]) -> RelatedCounts:
        return {}
