from uuid import UUID

import pytest

from quotaline.leads.models import LeadStatus
from tests.support.rows import insert_lead


@pytest.fixture
def survivor(org):
    return org.rep.create("customers", name="Borealis", industry="Transport")


@pytest.fixture
def duplicate(org):
    return org.colleague.create("customers", name="Borealis Ltd", phone="202 555 0101")


def request_merge(actor, survivor, duplicate, **body):
    versions = {"version": survivor["version"], "duplicateVersion": duplicate["version"]}
    return actor.post(
        f"/customers/{survivor['id']}/merge", {"duplicateId": duplicate["id"], **versions, **body}
    )


def test_survivor_takes_the_chosen_values(org, survivor, duplicate):
    merged = request_merge(org.manager, survivor, duplicate, fieldsFromDuplicate=["phone", "ownerId"]).json()

    assert (merged["name"], merged["phone"], merged["ownerId"]) == (
        "Borealis",
        "202 555 0101",
        org.colleague.id,
    )


@pytest.mark.parametrize(
    ("collection", "fields"),
    [
        ("contacts", {"name": "Ines Duarte"}),
        ("opportunities", {"title": "Fleet"}),
        ("activities", {"type": "task", "subject": "Send the quote"}),
        ("documents", {"title": "Quote", "url": "https://files.example.com/quote"}),
    ],
)
def test_children_move_to_the_survivor(org, survivor, duplicate, collection, fields):
    child = org.colleague.create(collection, customerId=duplicate["id"], **fields)

    request_merge(org.manager, survivor, duplicate)

    assert org.colleague.read(collection, child)["customerId"] == survivor["id"]


def test_stage_changes_move_to_the_survivor(org, survivor, duplicate):
    opportunity = org.rep.create("opportunities", customerId=duplicate["id"], title="Fleet", amount="10")
    org.manager.update("opportunities", opportunity, stageId=org.stage_ids["Won"])

    request_merge(org.manager, survivor, duplicate)

    assert [change["customerName"] for change in org.rep.list("stage-changes")] == ["Borealis"]


def test_converted_lead_moves_to_the_survivor(org, survivor, duplicate):
    lead = insert_lead(org.rep, status=LeadStatus.CONVERTED, converted_customer_id=UUID(duplicate["id"]))

    request_merge(org.manager, survivor, duplicate)

    assert org.rep.read("leads", {"id": lead.id})["convertedCustomerId"] == survivor["id"]


def test_edit_of_the_removed_customer_returns_404(org, survivor, duplicate):
    request_merge(org.manager, survivor, duplicate)

    assert org.colleague.update("customers", duplicate, industry="Food").status_code == 404


def test_merge_appears_in_the_survivors_history(org, survivor, duplicate):
    request_merge(org.manager, survivor, duplicate)

    (entry,) = org.rep.list("history", entity="customers", recordId=survivor["id"])

    assert entry["changes"] == [{"field": "mergedCustomer", "oldValue": None, "newValue": "Borealis Ltd"}]


def test_stale_duplicate_returns_409_and_merges_nothing(org, survivor, duplicate):
    org.colleague.update("customers", duplicate, industry="Food")

    assert request_merge(org.manager, survivor, duplicate).status_code == 409
    assert len(org.manager.list("customers")) == 2


def test_rep_cannot_merge(org, survivor, duplicate):
    assert request_merge(org.rep, survivor, duplicate).status_code == 403


def test_customer_cannot_merge_with_itself(org, survivor):
    assert request_merge(org.manager, survivor, survivor).json()["code"] == "same_customer"
