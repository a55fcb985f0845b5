"""Turns a file into candidate sheets: a workbook's worksheets, or a text file split at each separator."""

import csv
import io
import re
import sys
import warnings
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from datetime import date
from decimal import Decimal
from itertools import chain
from typing import NamedTuple

import chardet
import openpyxl

from quotaline.core.body_limit import MEGABYTE
from quotaline.core.errors import RuleError

# Without this list, short files are misread.
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252", "gb18030"]
# A tie goes to the first. The tab leads, so that a single column keeps its commas.
SEPARATORS = "\t,;|"
SEPARATOR_DIRECTIVE = re.compile(r'\A"?sep=.?"?[,;\t]*\n', re.IGNORECASE)
END_OF_TEXT = "\x00"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected workbooks.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

MAX_COLUMN_COUNT = 500
MAX_WORKSHEET_COUNT = 20
MAX_WORKSHEET_ROW_NUMBER = 1_048_576
MAX_UNPACKED_BYTES = 200 * MEGABYTE
# Spreadsheets compress about tenfold.
MAX_COMPRESSION_RATIO = 100

# openpyxl warns about each style and extension that it drops. Only values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


class NumericText(str):
    """The value of a workbook's numeric cell. Its decimal mark is a point, whatever the locale."""

    __slots__ = ()


class SheetRow(NamedTuple):
    number: int
    cells: Sequence[str]


Sheet = Iterator[SheetRow]


def open_sheets(data: bytes) -> list[Sheet]:
    if data.startswith(OLE_SIGNATURE):
        detail = "the file is an .xls or a password-protected workbook; save it as .xlsx or CSV"
        raise RuleError("unsupported_workbook", detail)
    return open_workbook(data) if data.startswith(ZIP_SIGNATURE) else open_text(data)


def decode_text(data: bytes) -> str:
    detection = chardet.detect(
        data, max_bytes=sys.maxsize, include_encodings=ENCODINGS, no_match_encoding=None
    )
    with suppress(UnicodeDecodeError):
        if detection["encoding"] and END_OF_TEXT not in (text := data.decode(detection["encoding"])):
            return text
    raise RuleError("not_a_table", "the file is damaged, or is not a CSV, tab-separated or XLSX table")


def open_text(data: bytes) -> list[Sheet]:
    text = SEPARATOR_DIRECTIVE.sub("", re.sub(r"\r\r?\n|\r", "\n", decode_text(data)))
    lines = io.StringIO(text).readlines()
    return [iterate_text_rows(lines, separator) for separator in SEPARATORS]


def iterate_text_rows(lines: list[str], separator: str) -> Sheet:
    # Strict mode would refuse harmless stray quotes. An unclosed quote puts END_OF_TEXT in a cell.
    reader = csv.reader(chain(lines, [END_OF_TEXT]), delimiter=separator, skipinitialspace=True)
    row_number = 1
    try:
        for cells in reader:
            if cells == [END_OF_TEXT]:
                return
            if cells and cells[-1].endswith(END_OF_TEXT):
                break
            yield SheetRow(row_number, cells)
            row_number += 1
    except csv.Error:
        pass
    detail = f"row {row_number} has an unclosed quote, or a cell over {csv.field_size_limit()} characters"
    raise RowSyntaxError("unclosed_quote", detail, row_number)


class RowSyntaxError(RuleError):
    def __init__(self, code: str, detail: str, row_number: int) -> None:
        super().__init__(code, detail)
        self.extra_fields["rowNumber"] = row_number


def create_damaged_workbook_error() -> RuleError:
    return RuleError("damaged_workbook", "the file is damaged or is not an XLSX workbook")


def check_unpacked_size(data: bytes) -> None:
    """zipfile never returns more than a member's declared size, so the directory can be trusted."""
    with zipfile.ZipFile(io.BytesIO(data)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    byte_limit = min(MAX_UNPACKED_BYTES, max(MEGABYTE, len(data) * MAX_COMPRESSION_RATIO))
    if unpacked_bytes > byte_limit:
        detail = f"the workbook unpacks to {unpacked_bytes} bytes; the limit for its size is {byte_limit}"
        raise RuleError("workbook_too_large", detail)


def open_workbook(data: bytes) -> list[Sheet]:
    try:
        check_unpacked_size(data)
        workbook = openpyxl.load_workbook(io.BytesIO(data), read_only=True, data_only=True, keep_links=False)
    except RuleError:
        raise
    # openpyxl has no error type of its own: damage surfaces as whatever its parsers raise.
    except Exception as error:
        raise create_damaged_workbook_error() from error
    worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
    sheets = []
    for worksheet in worksheets[:MAX_WORKSHEET_COUNT]:
        # Some tools declare a smaller range than they fill.
        worksheet.reset_dimensions()
        sheets.append(iterate_worksheet_rows(worksheet.iter_rows(values_only=True)))
    return sheets


def iterate_worksheet_rows(rows: Iterable[Sequence[object]]) -> Sheet:
    try:
        for row_number, values in zip(range(1, MAX_WORKSHEET_ROW_NUMBER + 1), rows, strict=False):
            yield SheetRow(row_number, [format_value(value) for value in values[: MAX_COLUMN_COUNT + 1]])
    except Exception as error:
        raise create_damaged_workbook_error() from error


def format_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        # XML cannot hold a carriage return, so Excel stores an escape.
        return value.replace("_x000D_", "").replace("\r\n", "\n")
    if isinstance(value, date):
        return value.isoformat().removesuffix("T00:00:00")
    if isinstance(value, int | float) and not isinstance(value, bool):
        # A spreadsheet shows 15 digits. The rest is binary rounding error.
        return NumericText(value if isinstance(value, int) else f"{Decimal(f'{value:.15g}'):f}")
    return str(value)
