import io
import zipfile
from datetime import date

import pytest

from quotaline.core.errors import RuleError
from quotaline.imports.files.table import MAX_ROW_COUNT, read_table
from quotaline.imports.schemas import ImportEntity
from tests.support.imports import build_workbook

WORKSHEET_PATH = "xl/worksheets/sheet1.xml"


def read_leads(content, mapping=None):
    return read_table(
        ImportEntity.LEADS, content.encode() if isinstance(content, str) else content, mapping or {}
    )


def read_cells(content):
    return [row.cells for row in read_leads(content).rows]


def read_fields(content, mapping=None):
    return {column.header: column.field for column in read_leads(content, mapping).columns}


def get_refusal(content, mapping=None):
    with pytest.raises(RuleError) as raised:
        read_leads(content, mapping)
    return raised.value


def edit_worksheet(edit):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_workbook([["Name"], ["Omar"], ["Lena"]]))) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive,
    ):
        for name in source.namelist():
            archive.writestr(name, edit(source.read(name)) if name == WORKSHEET_PATH else source.read(name))
    return buffer.getvalue()


@pytest.mark.parametrize("name", ["Zoë O’Neil", "Иван Петров", "Nië Vôgü-Noçdôrü", "€uro Parts"])
def test_short_utf_8_file_keeps_its_letters(name):
    assert read_cells(f"Name\r\n{name}\r\n") == [(name,)]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_accent_in_the_last_row_of_a_long_file_is_kept(encoding):
    content = "Name\n" + "Omar Haddad\n" * 20_000 + "José Muñoz\n"
    assert read_cells(content.encode(encoding))[-1] == ("José Muñoz",)


def test_single_column_keeps_its_commas():
    assert read_cells("Name\nFischer, Lena\n") == [("Fischer, Lena",)]


def test_separator_directive_is_not_a_row():
    assert read_leads("sep=;\nName;Phone\nOmar;1\n").rows[0].number == 2


def test_repeated_header_is_ignored():
    assert read_cells("Name,Phone\nOmar,1\nName,Phone\nLena,2\n") == [("Omar", "1"), ("Lena", "2")]


def test_line_of_punctuation_is_not_a_row():
    assert read_cells("Name,Phone\n----,-----\nOmar,1\n") == [("Omar", "1")]


def test_total_row_is_reported_as_the_footer():
    assert read_leads("Name,Phone\nOmar,1\nTotal,1\n").footer_row_number == 3


def test_company_named_total_is_not_a_footer():
    assert len(read_cells("Company,Notes\nAlder,Clinics\nTotal,Energy\n")) == 2


def test_last_row_with_only_a_name_is_not_a_footer():
    assert read_cells("Name,Phone\nOmar,1\nLena,\n") == [("Omar", "1"), ("Lena", "")]


def test_cells_protected_from_a_spreadsheet_are_unwrapped():
    assert read_cells('Name,Phone\nOmar,\'+1 202\nLena,="0301"\n') == [("Omar", "+1 202"), ("Lena", "0301")]


def test_generic_name_beside_a_last_name_is_the_first_name():
    assert read_fields("Nombre,Apellidos\nJosé,Muñoz\n") == {"Nombre": "firstName", "Apellidos": "lastName"}


def test_blank_and_repeated_headers_get_their_column_letter():
    assert list(read_fields("Name,Phone,Phone,\nOmar,1,2,x\n")) == ["Name", "Phone (B)", "Phone (C)", "(D)"]


def test_mapping_takes_a_field_from_the_detected_column():
    fields = read_fields("Name,Badge\nA-1,Omar\n", {"Badge": "name"})
    assert fields == {"Name": None, "Badge": "name"}


@pytest.mark.parametrize("mapping", [{"Missing": "name"}, {"Name": "stage"}])
def test_mapping_with_an_unknown_header_or_field_is_refused(mapping):
    assert get_refusal("Name\nOmar\n", mapping).code == "invalid_mapping"


def test_table_is_found_on_a_later_worksheet():
    assert read_cells(
        build_workbook([["Read me first"]], [["Name", "Notes"], ["Omar", date(2027, 3, 1)]])
    ) == [("Omar", "2027-03-01")]


def test_workbook_that_declares_too_small_a_range_is_read_whole():
    assert len(read_cells(edit_worksheet(lambda xml: xml.replace(b"A1:A3", b"A1:A1")))) == 2


def test_unclosed_quote_is_refused_with_its_row_number():
    error = get_refusal('Name,Phone\nOmar,1\n"Lena,2\nSara,3\n')
    assert (error.code, error.extra_fields["rowNumber"]) == ("unclosed_quote", 3)


REFUSED_FILES = {
    "empty": (b"", "no_rows"),
    "header_only": (b"Name,Phone\n", "no_rows"),
    "image": (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "not_a_table"),
    "truncated_text": ("Name\nOmar\n".encode("utf-16")[:-1], "not_a_table"),
    "sentence": (b"See you at the fair.", "not_a_table"),
    "xls": (b"\xd0\xcf\x11\xe0" + bytes(100), "unsupported_workbook"),
    "truncated_workbook": (build_workbook([["Name"], ["Omar"]])[:2000], "damaged_workbook"),
    "truncated_worksheet": (edit_worksheet(lambda xml: xml[:-150]), "damaged_workbook"),
    "highly_compressed": (edit_worksheet(lambda xml: xml + b" " * 5_000_000), "workbook_too_large"),
    "too_many_columns": (b"Name" + b",x" * 500 + b"\nOmar\n", "too_many_columns"),
    "too_many_rows": (b"Name\n" + b"Omar\n" * (MAX_ROW_COUNT + 1), "too_many_rows"),
}


@pytest.mark.parametrize("file_kind", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(file_kind):
    content, expected_code = REFUSED_FILES[file_kind]
    assert get_refusal(content).code == expected_code
