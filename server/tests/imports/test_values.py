from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from quotaline.core.spreadsheet_cells import escape_cell, unescape_cell
from quotaline.imports.files.dates import parse_date
from quotaline.imports.files.numbers import parse_number
from quotaline.imports.files.sheets import NumericText
from quotaline.imports.formats import ColumnFormat
from quotaline.imports.outcomes import UndecidedRowError


def read_column(parse, *cells, answer=None):
    column = ColumnFormat("Header", cells, parse, answer)
    return [column.read_value(cell, 2) for cell in cells]


@pytest.mark.parametrize(
    "text",
    [
        "1200.5",
        "１２００．５",
        "$1,200.50",
        "1.200,50",
        "1 200,50 €",
        "1\u202f200,5",
        "CHF 1'200.50",
        "1200,50 EUR",
        "US$1200.50",
    ],
)
def test_amount_is_read_as_typed(text):
    assert read_column(parse_number, text) == [Decimal("1200.5")]


@pytest.mark.parametrize("text", ["about ten", "1,20,0", "12 34", "1.2E+3", "-5", "1.200.50"])
def test_malformed_amount_has_no_value(text):
    assert read_column(parse_number, text) == [None]


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-01",
        "2027/3/1",
        "1 Mar 2027",
        "March 1st, 2027",
        "01-Mar-27",
        "Mon, 1 Mar 2027",
        "1 de marzo de 2027",
        "1. März 2027",
        "2027年3月1日",
        "20270301",
        "46447",
    ],
)
def test_date_is_read_as_typed(text):
    assert read_column(parse_date, text) == [date(2027, 3, 1)]


@pytest.mark.parametrize("text", ["2027-03-01T14:30:00Z", "1 Mar 2027 2:30 PM UTC", "2027-03-01 09:30-05:00"])
def test_time_keeps_its_offset(text):
    assert read_column(parse_date, text) == [datetime(2027, 3, 1, 14, 30, tzinfo=UTC)]


@pytest.mark.parametrize("text", ["soon", "March 2027", "31/02/2027", "1/3/9999", "2027-03-01 25:00"])
def test_incomplete_or_impossible_date_has_no_value(text):
    assert read_column(parse_date, text) == [None]


def test_one_unambiguous_date_decides_its_column():
    assert read_column(parse_date, "03/04/2027", "25/04/2027")[0] == date(2027, 4, 3)


def test_one_unambiguous_amount_decides_its_column():
    assert read_column(parse_number, "1.200", "15,50")[0] == 1200


@pytest.mark.parametrize(
    ("parse", "cells"),
    [
        (parse_date, ["03/04/2027"]),
        (parse_date, ["03/04/2027", "25/04/2027", "04/25/2027"]),
        (parse_number, ["1.200", "300"]),
    ],
)
def test_column_without_consistent_evidence_is_undecided(parse, cells):
    with pytest.raises(UndecidedRowError):
        read_column(parse, *cells)


def test_answer_decides_an_ambiguous_column():
    assert read_column(parse_date, "03/04/2027", answer="monthFirst") == [date(2027, 3, 4)]


def test_numeric_cell_is_never_ambiguous():
    assert read_column(parse_number, NumericText("1.234")) == [Decimal("1.234")]


@given(st.text(alphabet="'=+-@\"01a \t", max_size=14))
def test_unescaping_reverses_escaping(text):
    assert unescape_cell(escape_cell(text)) == text
