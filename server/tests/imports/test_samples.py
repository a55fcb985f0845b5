"""The files in `fixtures/imports` hold invented people in the layouts that other tools export."""

import csv
import io
import json

import pytest

from quotaline.imports.files.sheets import decode_text
from tests.support.imports import FIXTURE_DIRECTORY, build_csv, build_workbook, import_file, list_imported

EXPECTED_BY_FILE_NAME = json.loads((FIXTURE_DIRECTORY / "expected.json").read_text(encoding="utf-8"))
LEAD_FIELDS = ("name", "company", "phone", "email")
SEPARATOR_BY_FILE_NAME = {"excel-semicolon-cp1252.csv": ";", "excel-unicode-text.txt": "\t"}


def get_expected_leads(file_name):
    return [tuple(lead[name] for name in LEAD_FIELDS) for lead in EXPECTED_BY_FILE_NAME[file_name]["leads"]]


def read_rows(file_name):
    text = decode_text((FIXTURE_DIRECTORY / file_name).read_bytes())
    return list(csv.reader(io.StringIO(text), delimiter=SEPARATOR_BY_FILE_NAME.get(file_name, ",")))


def reverse_columns(rows):
    return [row[::-1] for row in rows]


def capitalize_header(rows):
    return [[cell.upper() for cell in rows[0]], *rows[1:]]


VARIANT_BUILDERS = {
    "semicolons": lambda rows: build_csv(rows, ";").encode(),
    "tabs_in_utf_16": lambda rows: build_csv(rows, "\t").encode("utf-16"),
    "carriage_returns": lambda rows: build_csv(rows, line_ending="\r\n").replace("\r\n", "\r").encode(),
    "upper_case_header": lambda rows: build_csv(capitalize_header(rows)).encode("utf-8-sig"),
    "reversed_columns": lambda rows: build_csv(reverse_columns(rows)).encode(),
    "workbook": build_workbook,
}


@pytest.mark.parametrize("file_name", EXPECTED_BY_FILE_NAME)
def test_sample_gives_its_expected_leads(org, file_name):
    expected = EXPECTED_BY_FILE_NAME[file_name]
    report = import_file(org.rep, "leads", (FIXTURE_DIRECTORY / file_name).read_bytes())
    assert list_imported(org.rep, "leads", *LEAD_FIELDS) == get_expected_leads(file_name)
    assert [error["rowNumber"] for error in report["rowErrors"]] == expected.get("errorRows", [])
    assert report["duplicateRowNumbers"] == expected.get("duplicateRows", [])


@pytest.mark.parametrize("variant_name", VARIANT_BUILDERS)
def test_samples_give_the_same_leads_when_saved_another_way(org, variant_name):
    for file_name in EXPECTED_BY_FILE_NAME.keys() - {"numeric-phone.xlsx"}:
        import_file(org.rep, "leads", VARIANT_BUILDERS[variant_name](read_rows(file_name)))
        leads = org.rep.list("leads", sort="createdAt")
        actual_leads = [tuple(lead[name] for name in LEAD_FIELDS) for lead in leads]
        assert actual_leads == get_expected_leads(file_name), file_name
        for lead in leads:
            org.rep.delete(f"/leads/{lead['id']}", version=lead["version"])
