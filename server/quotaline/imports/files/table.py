"""Finds the table in a file, between any title above it and any notes or totals below it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice, pairwise
from typing import NamedTuple

from quotaline.core.errors import RuleError
from quotaline.core.spreadsheet_cells import unescape_cell
from quotaline.imports.files.headers import apply_mapping, detect_fields, make_headers_unique
from quotaline.imports.files.sheets import (
    MAX_COLUMN_COUNT,
    NumericText,
    RowSyntaxError,
    Sheet,
    SheetRow,
    open_sheets,
)
from quotaline.imports.schemas import ColumnMapping, ImportEntity, ImportField

MAX_ROW_COUNT = 100_000
MAX_FOOTER_ROW_COUNT = 20
HEADER_SEARCH_ROW_COUNT = 30
MAX_SAMPLE_LENGTH = 80
BLANK_CHARACTERS = " \t\n\r\x1a\u00a0\u202f\u3000\u200b\u200e\u200f\u202a\u202c\u202d\ufeff"
TOTAL_LABEL = re.compile(r"(grand |sub)?(totals?|summe|gesamt|合计|总计)[\s:]*(\(?\d.*)?", re.IGNORECASE)


class Column(NamedTuple):
    header: str
    field: ImportField | None
    sample: str


class TableRow(NamedTuple):
    number: int
    # One cell for each of `Table.mapped_columns`. The other columns are not kept.
    cells: tuple[str, ...]
    # More cells than headers: an unquoted separator has shifted the values.
    has_extra_cells: bool
    has_single_cell: bool
    is_total: bool


@dataclass
class Table:
    columns: list[Column]
    rows: list[TableRow]
    footer_row_number: int | None

    @property
    def mapped_columns(self) -> list[Column]:
        return [column for column in self.columns if column.field]


class HeaderMatch(NamedTuple):
    field_count: int
    header_row: SheetRow
    first_rows: list[SheetRow]
    remaining_rows: Iterator[SheetRow]


def clean_cell(cell: str) -> str:
    return cell if isinstance(cell, NumericText) else unescape_cell(cell.strip(BLANK_CHARACTERS))


def has_text(cells: Sequence[str]) -> bool:
    """Punctuation alone, such as a line of dashes, is not text."""
    return any(map(str.isalnum, "".join(cells)))


def defer_error(error: RowSyntaxError) -> Iterator[SheetRow]:
    yield from ()
    raise error


def find_header(entity: ImportEntity, sheet: Sheet) -> HeaderMatch | None:
    """The header is the early row that names the most fields."""
    rows: Iterator[SheetRow] = (row for row in sheet if has_text(row.cells))
    first_rows: list[SheetRow] = []
    try:
        first_rows.extend(islice(rows, HEADER_SEARCH_ROW_COUNT))
    except RowSyntaxError as error:
        # Quotes pair up differently under a wrong separator, so this counts only if the sheet is chosen.
        rows = defer_error(error)
    matches = [
        HeaderMatch(
            len(set(detect_fields(entity, row.cells[:MAX_COLUMN_COUNT])) - {None}),
            row,
            first_rows[index + 1 :],
            rows,
        )
        for index, row in enumerate(first_rows)
    ]
    return max(
        matches, key=lambda match: (match.field_count, has_text(match.header_row.cells[1:])), default=None
    )


def choose_header(entity: ImportEntity, data: bytes) -> HeaderMatch:
    matches = [match for sheet in open_sheets(data) if (match := find_header(entity, sheet))]
    if not matches:
        raise RuleError("no_rows", "the file is empty")
    match = max(matches, key=lambda match: (match.field_count, len(match.header_row.cells)))
    if match.field_count == 0 and not match.first_rows:
        raise RuleError("not_a_table", "the file has no header row with rows below it")
    if has_text(match.header_row.cells[MAX_COLUMN_COUNT:]):
        raise RuleError("too_many_columns", f"the file exceeds the limit of {MAX_COLUMN_COUNT} columns")
    return match


def find_sample(rows: list[SheetRow], index: int) -> str:
    cells = (clean_cell(row.cells[index]) for row in rows if index < len(row.cells))
    return next(filter(None, cells), "")[:MAX_SAMPLE_LENGTH]


def is_total_row(filled_cells: list[str]) -> bool:
    """Only figures follow the label, which tells it from a company named Total."""
    has_label = TOTAL_LABEL.fullmatch(filled_cells[0].strip()) is not None
    return has_label and not any(map(str.isalpha, "".join(filled_cells[1:])))


def collect_rows(match: HeaderMatch, mapped_indexes: list[int], column_count: int) -> list[TableRow]:
    header_cells = match.header_row.cells
    is_single_column = sum(map(bool, header_cells)) == 1
    rows = []
    for number, cells in chain(match.first_rows, match.remaining_rows):
        # Joined files repeat their header.
        if cells == header_cells:
            continue
        filled_cells = list(filter(None, cells))
        rows.append(
            TableRow(
                number,
                tuple([clean_cell(cells[index]) if index < len(cells) else "" for index in mapped_indexes]),
                has_extra_cells=has_text(cells[column_count:]),
                has_single_cell=len(filled_cells) == 1 and not is_single_column,
                is_total=is_total_row(filled_cells),
            )
        )
        if len(rows) > MAX_ROW_COUNT + MAX_FOOTER_ROW_COUNT:
            break
    return rows


def find_footer_index(rows: list[TableRow]) -> int:
    """A footer is a total, or closing lines of text after a wider gap than any within the table."""
    start_index = len(rows)
    while start_index > 1 and (rows[start_index - 1].has_single_cell or rows[start_index - 1].is_total):
        start_index -= 1
    gaps = [row.number - previous_row.number for previous_row, row in pairwise(rows)]
    widest_table_gap = max(gaps[: start_index - 1], default=1)
    for index in range(max(start_index, len(rows) - MAX_FOOTER_ROW_COUNT), len(rows)):
        if rows[index].is_total or gaps[index - 1] > min(widest_table_gap, 2):
            return index
    return len(rows)


def read_table(entity: ImportEntity, data: bytes, mapping: ColumnMapping) -> Table:
    match = choose_header(entity, data)
    header_cells = [clean_cell(cell) for cell in match.header_row.cells[:MAX_COLUMN_COUNT]]
    headers = make_headers_unique(header_cells)
    fields = apply_mapping(entity, headers, detect_fields(entity, header_cells), mapping)
    columns = [
        Column(header, field, find_sample(match.first_rows, index))
        for index, (header, field) in enumerate(zip(headers, fields, strict=True))
    ]
    rows = collect_rows(match, [index for index, field in enumerate(fields) if field], len(columns))
    footer_index = find_footer_index(rows)
    if footer_index == 0:
        raise RuleError("no_rows", "the file has no rows below its header")
    if footer_index > MAX_ROW_COUNT:
        raise RuleError("too_many_rows", f"the file exceeds the limit of {MAX_ROW_COUNT} rows")
    return Table(
        [column for column, cell in zip(columns, header_cells, strict=True) if cell or any(column[1:])],
        rows[:footer_index],
        rows[footer_index].number if footer_index < len(rows) else None,
    )
