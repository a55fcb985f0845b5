"""Writes a query's rows as CSV, one batch at a time."""

import csv
import io
from collections.abc import Callable, Iterator
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Select, SQLColumnExpression

from quotaline.access.context import Context
from quotaline.core.money import format_amount
from quotaline.core.spreadsheet_cells import escape_cell
from quotaline.exports.schemas import ExportParams

BATCH_ROW_COUNT = 1000
# Without it, Excel reads the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"


class ExportColumn(NamedTuple):
    header: str
    expression: SQLColumnExpression[Any]
    # Applied to each value that is not null.
    convert: Callable[[Any], object] | None = None


def stream_csv(
    context: Context, statement: Select[Any], columns: list[ExportColumn], params: ExportParams
) -> Iterator[str]:
    time_zone = ZoneInfo(context.company.time_zone)
    separator, decimal_mark = (";", ",") if params.decimal_mark == "comma" else (",", ".")

    def format_cell(value: object, column: ExportColumn) -> str:
        if value is None:
            return ""
        value = column.convert(value) if column.convert else value
        if isinstance(value, str):
            return escape_cell(value)
        if isinstance(value, datetime):
            # Excel recognizes a time only without an offset.
            return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"
        if isinstance(value, Decimal | float):
            return format_amount(Decimal(str(value))).replace(".", decimal_mark)
        return str(value)

    def format_rows(rows: list[list[str]]) -> str:
        buffer = io.StringIO()
        # Quoting every cell keeps a spreadsheet that expects the other separator from splitting one.
        csv.writer(buffer, delimiter=separator, quoting=csv.QUOTE_ALL).writerows(rows)
        return buffer.getvalue()

    yield BYTE_ORDER_MARK + format_rows([[column.header for column in columns]])
    # `yield_per` reads through a server-side cursor.
    result = context.session.execute(
        statement.with_only_columns(*(column.expression for column in columns)),
        execution_options={"yield_per": BATCH_ROW_COUNT},
    )
    for batch in result.partitions():
        yield format_rows([list(map(format_cell, row, columns)) for row in batch])
