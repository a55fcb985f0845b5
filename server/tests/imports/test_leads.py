from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from quotaline.core.database import open_transaction
from quotaline.imports import service
from quotaline.integrations.models import Integration, IntegrationKind, RoutingRequest
from quotaline.leads.models import Lead
from tests.support.concurrency import run_concurrently
from tests.support.imports import import_file, list_errors, list_imported, preview_file, send_file
from tests.support.organization import insert_rows

HEADER = "Name,Company,Phone,Email\n"
LEADS = HEADER + "Omar Haddad,Cobalt Foods,+1 202 555 0101,omar@example.com\nJosé Muñoz,,,\n"


def enable_routing(org):
    insert_rows(Integration(company_id=UUID(org.company_id), kind=IntegrationKind.WORKFLOW, enabled=True))


def test_imported_leads_are_new_and_belong_to_the_importer(org):
    import_file(org.rep, "leads", LEADS)
    assert (
        list_imported(org.rep, "leads", "status", "source", "ownerId") == [("new", "import", org.rep.id)] * 2
    )


def test_imported_lead_is_found_by_search(org):
    import_file(org.rep, "leads", LEADS)
    assert [lead["name"] for lead in org.rep.list("leads", query="munoz")] == ["José Muñoz"]


def test_dry_run_counts_and_writes_nothing(org):
    assert preview_file(org.rep, "leads", LEADS)["createdCount"] == 2
    assert org.rep.list("leads") == []


def test_second_import_adds_nothing(org):
    import_file(org.rep, "leads", LEADS)
    report = import_file(org.rep, "leads", LEADS)
    assert (report["createdCount"], report["duplicateCount"]) == (0, 2)


def test_simultaneous_imports_add_the_file_once(org):
    content = HEADER + "".join(f"Lead {number},,,\n" for number in range(500))
    reports = run_concurrently(*[lambda: import_file(org.rep, "leads", content)] * 2)
    assert sorted(report["createdCount"] for report in reports) == [0, 500]


def test_phone_typed_another_way_makes_a_duplicate(org):
    org.rep.create("leads", name="Omar Haddad", phone="+1 202 555 0101")
    assert import_file(org.rep, "leads", HEADER + "omar haddad,,(202) 555-0101,\n")["duplicateCount"] == 1


def test_lead_outside_the_importers_scope_is_no_duplicate(org):
    import_file(org.south_rep, "leads", LEADS)
    assert import_file(org.rep, "leads", LEADS)["createdCount"] == 2


def test_second_import_adds_nothing_after_the_leads_were_reassigned(org):
    import_file(org.rep, "leads", LEADS)
    with open_transaction() as session:
        session.execute(update(Lead).values(owner_id=UUID(org.south_rep.id)))
    assert import_file(org.rep, "leads", LEADS)["createdCount"] == 0


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        (",,202 555 0103,", "name_required"),
        ("x" * 121 + ",,,", "too_long"),
        ("Lena,,,lena@alder", "invalid_email"),
        ("Lena,,,lena fischer@example.com", "invalid_email"),
        ("Lena,,,lena@alder.invalid", "invalid_email"),
        ("Kenji,,8.6138E+12,", "digits_lost"),
        ("Lena,Alder, Inc.,202 555 0102,lena@example.com", "extra_cells"),
    ],
)
def test_invalid_row_is_reported_with_its_cause(org, line, expected_code):
    assert list_errors(preview_file(org.rep, "leads", f"{LEADS}{line}\n")) == [(4, expected_code)]


@pytest.mark.parametrize(
    "cell", ["Omar <o@example.com>", "mailto:o@example.com", "o@example.com; x@example.org"]
)
def test_first_address_in_a_cell_is_taken(org, cell):
    import_file(org.rep, "leads", f"{HEADER}Omar,,,{cell}\n")
    assert list_imported(org.rep, "leads", "email") == [("o@example.com",)]


def test_file_without_a_usable_column_is_refused_with_its_columns(org):
    body = send_file(org.rep, "leads", "Badge,Hall\nOmar,B\n").json()
    assert (body["code"], body["missingFields"]) == ("no_usable_column", ["name"])
    assert body["columns"][0] == {"header": "Badge", "field": None, "sample": "Omar"}


def test_mapping_names_an_unrecognized_column(org):
    import_file(org.rep, "leads", "Badge,Hall\nOmar,B\n", mapping={"Badge": "name"})
    assert list_imported(org.rep, "leads", "name") == [("Omar",)]


def test_malformed_mapping_returns_422(org):
    assert send_file(org.rep, "leads", LEADS, mapping=["name"]).status_code == 422


def test_file_over_20_megabytes_returns_413(org):
    assert send_file(org.rep, "leads", bytes(21 * 1024 * 1024)).json()["code"] == "file_too_large"


def test_failure_after_the_insert_writes_nothing(org, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("failure after COPY")

    monkeypatch.setattr(service, "signal_company", raise_error)
    with pytest.raises(RuntimeError):
        send_file(org.rep, "leads", LEADS)
    assert org.rep.list("leads") == []


def test_owner_chosen_by_a_manager_is_notified_once(org):
    import_file(org.manager, "leads", LEADS, ownerId=org.rep.id)
    assert len(org.rep.list("leads")) == 2
    assert list_imported(org.rep, "notifications", "kind", "recordCount") == [("reassignment", 2)]


def test_rep_cannot_choose_another_owner(org):
    assert send_file(org.rep, "leads", LEADS, ownerId=org.colleague.id).status_code == 403


def test_manager_cannot_choose_an_owner_outside_the_team(org):
    assert send_file(org.manager, "leads", LEADS, ownerId=org.south_rep.id).status_code == 403


def test_imported_leads_are_queued_for_routing(org):
    enable_routing(org)
    import_file(org.rep, "leads", LEADS)
    assert list_imported(org.rep, "leads", "routingStatus") == [("pending",)] * 2
    with open_transaction() as session:
        assert session.scalar(select(func.count()).select_from(RoutingRequest)) == 2


def test_leads_with_a_chosen_owner_are_not_routed(org):
    enable_routing(org)
    import_file(org.manager, "leads", LEADS, ownerId=org.rep.id)
    assert list_imported(org.rep, "leads", "routingStatus") == [(None,)] * 2
