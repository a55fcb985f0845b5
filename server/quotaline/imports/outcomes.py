"""The reasons for which a row creates no record."""

from quotaline.imports.schemas import ImportField, RowErrorCode

MAX_QUOTED_VALUE_LENGTH = 80


class InvalidRowError(Exception):
    def __init__(self, code: RowErrorCode, field: ImportField | None = None, value: str = "") -> None:
        self.code = code
        self.field = field
        self.value = value[:MAX_QUOTED_VALUE_LENGTH]


class DuplicateRowError(Exception):
    """The record exists, or an earlier row creates it."""


class SkippedRowError(Exception):
    """The caller chose to skip one of the row's unmatched values."""


class UndecidedRowError(Exception):
    """The row has an ambiguous or unmatched value that the caller has not decided on."""
