from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from quotaline.activities.models import Activity
from quotaline.core.database import open_transaction
from quotaline.documents.models import Document
from quotaline.leads.models import Lead, LeadStatus
from tests.support.organization import insert_rows
from tests.support.rows import insert_activity, insert_lead


def delete_opportunity(actor, opportunity):
    return actor.delete(f"/opportunities/{opportunity['id']}", version=opportunity["version"])


@pytest.fixture
def old_win(create_opportunity):
    return create_opportunity("Won", occurredAt=(datetime.now(UTC) - timedelta(40)).isoformat())


def test_new_opportunity_takes_its_defaults_from_the_company(org, customer):
    opportunity = org.rep.create("opportunities", customerId=customer["id"], title="Fleet tracking")

    assert (opportunity["stageId"], opportunity["probability"]) == (org.stage_ids["Discovery"], 20)
    assert (opportunity["currency"], opportunity["customerName"]) == ("USD", "Borealis Logistics")


def test_rep_creates_only_in_the_first_stage(org, customer):
    body = {"customerId": customer["id"], "title": "Fleet", "stageId": org.stage_ids["Negotiation"]}

    assert org.rep.post("/opportunities", body).json()["code"] == "stage_skipped"


def test_create_on_an_unreadable_customer_returns_403(org, customer):
    body = {"customerId": customer["id"], "title": "Fleet"}

    assert org.south_rep.post("/opportunities", body).status_code == 403


def test_other_companys_stage_returns_404(org, other_org, create_opportunity):
    response = org.admin.update("opportunities", create_opportunity(), stageId=other_org.stage_ids["Won"])

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"title": " "}, {"title": "required"}),
        ({"amount": "-1"}, {"amount": "too_small"}),
        ({"amount": "1.005"}, {"amount": "too_many_decimals"}),
        ({"amount": "1.5", "currency": "JPY"}, {"amount": "too_many_decimals"}),
        ({"currency": "ABC"}, {"currency": "invalid"}),
        ({"probability": 101}, {"probability": "too_large"}),
        ({"stageId": None}, {"stageId": "invalid"}),
    ],
)
def test_invalid_value_returns_422_that_names_the_field(org, create_opportunity, changes, expected_errors):
    assert (
        org.rep.update("opportunities", create_opportunity(), **changes).json()["fieldErrors"]
        == expected_errors
    )


def test_colleague_reads_but_cannot_edit(org, create_opportunity):
    opportunity = create_opportunity()

    assert org.colleague.read("opportunities", opportunity) == opportunity
    assert org.colleague.update("opportunities", opportunity, title="Mine").status_code == 403


def test_rep_cannot_reassign(org, create_opportunity):
    assert org.rep.update("opportunities", create_opportunity(), ownerId=org.colleague.id).status_code == 403


def test_reassignment_notifies_the_new_owner(org, create_opportunity):
    org.manager.update("opportunities", create_opportunity(), ownerId=org.colleague.id)

    [notification] = org.colleague.get("/sync").json()["changedRecords"]["notifications"]
    assert (notification["kind"], notification["subject"]) == ("reassignment", "Fleet tracking")


def test_stale_version_returns_409_with_the_current_record(org, create_opportunity):
    opportunity = create_opportunity()
    current_record = org.manager.update("opportunities", opportunity, amount="1").json()

    response = org.rep.update("opportunities", opportunity, amount="2")

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_record)


def test_rep_cannot_reopen_after_the_closing_month(org, old_win, move_opportunity):
    response = move_opportunity(org.rep, old_win, "Negotiation", occurredAt=old_win["closedAt"])

    assert response.json()["code"] == "closing_month_ended"


@pytest.mark.parametrize("changes", [{"amount": "1"}, {"currency": "EUR"}])
def test_rep_cannot_change_the_amount_after_the_closing_month(org, old_win, changes):
    assert org.rep.update("opportunities", old_win, **changes).json()["code"] == "closing_month_ended"


def test_rep_cannot_delete_after_the_closing_month(org, old_win):
    assert delete_opportunity(org.rep, old_win).json()["code"] == "closing_month_ended"


def test_rep_may_rename_after_the_closing_month(org, old_win):
    assert org.rep.update("opportunities", old_win, title="Cold chain", amount="40000").status_code == 200


def test_manager_may_reopen_after_the_closing_month(org, old_win, move_opportunity):
    assert move_opportunity(org.manager, old_win, "Negotiation").json()["closedAt"] is None


@pytest.mark.parametrize(("now", "expected_status"), [("2024-04-01T03:59Z", 200), ("2024-04-01T04:00Z", 422)])
def test_closing_month_ends_in_the_companys_time_zone(org, create_opportunity, now, expected_status):
    won = create_opportunity("Won", occurredAt="2024-03-20T12:00:00Z")

    with time_machine.travel(datetime.fromisoformat(now), tick=False):
        assert org.rep.update("opportunities", won, amount="1").status_code == expected_status


def test_delete_keeps_activities_documents_and_the_converted_lead(
    org, customer, create_opportunity, move_opportunity
):
    opportunity = move_opportunity(org.rep, create_opportunity(), "Proposal").json()
    parent_ids = {"customer_id": UUID(customer["id"]), "opportunity_id": UUID(opportunity["id"])}
    activity = insert_activity(org.rep, **parent_ids)
    lead = insert_lead(org.rep, status=LeadStatus.CONVERTED, converted_opportunity_id=UUID(opportunity["id"]))
    document = Document(id=uuid4(), company_id=lead.company_id, created_by_id=lead.owner_id, **parent_ids)
    document.title, document.url = "Quote", "https://example.com/quote"
    insert_rows(document)

    assert delete_opportunity(org.rep, opportunity).status_code == 204

    with open_transaction() as session:
        assert session.get(Activity, activity.id).customer_id == parent_ids["customer_id"]
        assert session.get(Document, document.id).opportunity_id is None
        assert session.get(Lead, lead.id).status is LeadStatus.CONVERTED
