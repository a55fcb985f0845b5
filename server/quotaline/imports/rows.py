"""Reads a row's cells by field. Each getter raises InvalidRowError for a value that it cannot accept."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping
from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter, ValidationError

from quotaline.core.clock import get_current_time
from quotaline.core.money import MAX_AMOUNT
from quotaline.core.search import normalize_text
from quotaline.imports.files.dates import parse_date
from quotaline.imports.files.numbers import find_currency, find_unit, parse_number
from quotaline.imports.files.table import Table, TableRow
from quotaline.imports.formats import ColumnFormat, ValueT
from quotaline.imports.outcomes import InvalidRowError, UndecidedRowError
from quotaline.imports.schemas import FormatQuestionRead, ImportField, ValueFormat

EMPTY_VALUE_MARKERS = frozenset({"-", "--", "–", "—", "n/a", "#n/a", "none", "null", "tbd"})
HEADER_UNIT = re.compile(r"[(\[]\s*([A-Z]{3}|[^\w\s])\s*[)\]]")
# Noon shows as the same day on a phone in another time zone.
DEFAULT_TIME = time(12)
NUMBER_FIELDS: tuple[ImportField, ...] = ("amount", "unitPrice", "quantity", "probability")
DATE_FIELDS: tuple[ImportField, ...] = ("closeDate", "expectedClose", "closedAt", "createdAt")

ChoiceT = TypeVar("ChoiceT")


class RowSource:
    """A table's rows, with what is decided once per column."""

    def __init__(self, table: Table, answers: Mapping[str, ValueFormat], time_zone: str) -> None:
        self.table = table
        self.answers = answers
        self.time_zone = ZoneInfo(time_zone)
        self.now = get_current_time()
        self.headers = [column.header for column in table.mapped_columns]
        self.format_by_index: dict[int, ColumnFormat[Any]] = {}
        self.indexes_by_field: defaultdict[ImportField | None, list[int]] = defaultdict(list)
        for index, column in enumerate(table.mapped_columns):
            self.indexes_by_field[column.field].append(index)

    def has_field(self, *fields: ImportField) -> bool:
        return any(self.indexes_by_field[field] for field in fields)

    def iterate_cells(self, field: ImportField) -> Iterator[str]:
        return (row.cells[index] for index in self.indexes_by_field[field] for row in self.table.rows)

    def get_format(
        self, index: int, parse: Callable[[str], dict[ValueFormat, ValueT]]
    ) -> ColumnFormat[ValueT]:
        if index not in self.format_by_index:
            header = self.headers[index]
            cells = (row.cells[index] for row in self.table.rows if not row.has_extra_cells)
            self.format_by_index[index] = ColumnFormat(header, cells, parse, self.answers.get(header))
        return self.format_by_index[index]

    def list_questions(self) -> list[FormatQuestionRead]:
        return [column.question for _, column in sorted(self.format_by_index.items()) if column.question]


class Row:
    def __init__(self, source: RowSource, table_row: TableRow) -> None:
        self.source = source
        self.number = table_row.number
        self.cells = table_row.cells

    def get_cell(self, field: ImportField) -> str:
        """Of several columns for one field, the first with a value wins."""
        for index in self.source.indexes_by_field[field]:
            if self.cells[index]:
                return self.cells[index]
        return ""

    def list_cells(self, field: ImportField) -> list[str]:
        return [self.cells[index] for index in self.source.indexes_by_field[field] if self.cells[index]]

    def find_value_index(self, field: ImportField) -> int | None:
        """Like `get_cell`, for fields in which "n/a" and the like cannot be the value."""
        for index in self.source.indexes_by_field[field]:
            if self.cells[index] and self.cells[index].lower() not in EMPTY_VALUE_MARKERS:
                return index
        return None

    def get_value(self, field: ImportField) -> str:
        index = self.find_value_index(field)
        return "" if index is None else self.cells[index]

    def get_text(self, field: ImportField, text_type: TypeAdapter[str]) -> str:
        return check_text(field, self.get_cell(field), text_type)

    def get_choice(self, field: ImportField, choices: Mapping[str, ChoiceT], default: ChoiceT) -> ChoiceT:
        text = self.get_value(field)
        key = normalize_text(re.sub("[_.-]", " ", text))
        if text and key not in choices:
            raise InvalidRowError("unknown_choice", field, text)
        return choices.get(key, default)

    def get_number(self, field: ImportField, maximum: Decimal | int = MAX_AMOUNT) -> Decimal | None:
        index = self.find_value_index(field)
        if index is None:
            return None
        cell = self.cells[index]
        number = self.source.get_format(index, parse_number).read_value(cell, self.number)
        if number is None:
            is_negative = bool(parse_number(re.sub("[-()]", "", cell)))
            raise InvalidRowError("out_of_range" if is_negative else "invalid_number", field, cell)
        if not 0 <= number <= maximum:
            raise InvalidRowError("out_of_range", field, cell)
        return number

    def get_currency(self, amount_field: ImportField, default_currency: str) -> str:
        """Take the currency column, else the amount's symbol, else the symbol in the amount's header."""
        currency_text = self.get_value("currency")
        stated_currency = find_currency(currency_text, default_currency)
        if currency_text and stated_currency is None:
            raise InvalidRowError("invalid_currency", "currency", currency_text)
        currency = stated_currency or default_currency
        index = self.find_value_index(amount_field)
        if index is None:
            return currency
        cell = self.cells[index]
        if unit := find_unit(cell):
            cell_currency = find_currency(unit, currency)
            if cell_currency is None:
                raise InvalidRowError("invalid_number", amount_field, cell)
            if stated_currency not in (None, cell_currency):
                raise InvalidRowError("currency_mismatch", amount_field, cell)
            return cell_currency
        header_unit = HEADER_UNIT.search(self.source.headers[index])
        return stated_currency or (header_unit and find_currency(header_unit[1], currency)) or currency

    def get_date(self, field: ImportField) -> date | None:
        """Return a datetime where the cell has a time."""
        index = self.find_value_index(field)
        if index is None:
            return None
        value = self.source.get_format(index, parse_date).read_value(self.cells[index], self.number)
        if value is None:
            raise InvalidRowError("invalid_date", field, self.cells[index])
        return value

    def get_day(self, field: ImportField) -> date | None:
        value = self.get_date(field)
        return value.date() if isinstance(value, datetime) else value

    def get_past_instant(self, field: ImportField) -> datetime | None:
        """A value without an offset is in the company's time zone."""
        value = self.get_date(field)
        if value is None:
            return None
        time_zone, now = self.source.time_zone, self.source.now
        instant = value if isinstance(value, datetime) else datetime.combine(value, DEFAULT_TIME)
        instant = instant.replace(tzinfo=instant.tzinfo or time_zone)
        if instant.astimezone(time_zone).date() > now.astimezone(time_zone).date():
            raise InvalidRowError("date_in_future", field, self.get_value(field))
        return min(instant, now)

    def collect_questions(self) -> None:
        """Read what an undecided row did not reach, so that one preview asks every question."""
        for field in (*NUMBER_FIELDS, *DATE_FIELDS):
            read_value = self.get_number if field in NUMBER_FIELDS else self.get_date
            with suppress(InvalidRowError, UndecidedRowError):
                read_value(field)


def check_text(field: ImportField, text: str, text_type: TypeAdapter[str]) -> str:
    try:
        return text_type.validate_python(str(text))
    except ValidationError:
        raise InvalidRowError("too_long" if text else "required", field, text) from None
