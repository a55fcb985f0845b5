"""Builds files and sends them to the import endpoint."""

import csv
import io
import json
from pathlib import Path

import openpyxl

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "imports"


def build_csv(rows, separator=",", line_ending="\r\n"):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=separator, lineterminator=line_ending).writerows(rows)
    return buffer.getvalue()


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def send_file(actor, entity, content, *, mapping=None, dry_run=False, headers=None, **options):
    fields = {"dryRun": json.dumps(dry_run), "options": json.dumps(options)}
    if mapping is not None:
        fields["mapping"] = json.dumps(mapping)
    files = {"file": ("upload", content.encode() if isinstance(content, str) else content)}
    return actor.request("POST", f"/imports/{entity}", data=fields, files=files, headers=headers)


def import_file(actor, entity, content, **options):
    response = send_file(actor, entity, content, **options)
    assert response.status_code == 200, response.text
    return response.json()


def preview_file(actor, entity, content, **options):
    return import_file(actor, entity, content, dry_run=True, **options)


def list_imported(actor, entity, *field_names):
    """Return the named fields of each record, oldest first."""
    records = actor.list(entity, sort="createdAt", limit=200)
    return [tuple(record[name] for name in field_names) for record in records]


def list_errors(report):
    return [(error["rowNumber"], error["code"]) for error in report["rowErrors"]]
