"""Decides, per column, how its ambiguous dates or numbers are read."""

from collections.abc import Callable, Iterable
from datetime import date
from decimal import Decimal
from typing import Generic, TypeVar

from quotaline.imports.outcomes import UndecidedRowError
from quotaline.imports.schemas import FormatChoiceRead, FormatQuestionRead, ValueFormat

ValueT = TypeVar("ValueT", date, Decimal)


def format_choice(value: date | Decimal) -> str:
    return f"{value.normalize():f}" if isinstance(value, Decimal) else value.isoformat()[:10]


class ColumnFormat(Generic[ValueT]):
    """A value such as 25/03/2027 or 1.200,50 decides its column. Without one, or with both kinds, ask."""

    def __init__(
        self,
        header: str,
        cells: Iterable[str],
        parse: Callable[[str], dict[ValueFormat, ValueT]],
        answer: ValueFormat | None,
    ) -> None:
        self.header = header
        self.answer = answer
        self.question: FormatQuestionRead | None = None
        # The type is part of the key, because a NumericText equals the same characters typed as text.
        self.readings_by_cell: dict[tuple[type, str], dict[ValueFormat, ValueT]] = {
            (cell_type, cell): parse(cell) for cell_type, cell in {(type(cell), cell) for cell in cells}
        }
        proven_formats = {
            next(iter(readings)) for readings in self.readings_by_cell.values() if len(readings) == 1
        }
        self.proven_format = proven_formats.pop() if len(proven_formats) == 1 else None

    def read_value(self, cell: str, row_number: int) -> ValueT | None:
        """Return None when `cell` is valid in no format."""
        readings = self.readings_by_cell[type(cell), cell]
        if len(set(readings.values())) <= 1:
            return next(iter(readings.values()), None)
        if self.proven_format:
            return readings[self.proven_format]
        answer = self.answer if self.answer in readings else None
        if self.question is None:
            choices = [
                FormatChoiceRead(format=value_format, value=format_choice(value))
                for value_format, value in readings.items()
            ]
            self.question = FormatQuestionRead(
                header=self.header, row_number=row_number, sample=cell, choices=choices, answer=answer
            )
        if answer is None:
            raise UndecidedRowError
        return readings[answer]
