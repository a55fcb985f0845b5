from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.concurrency import run_concurrently


def get_refusal(response):
    assert response.status_code == 422, response.text
    return response.json()["code"], response.json()["fieldErrors"]


@pytest.mark.parametrize("role", ["rep", "manager", "admin"])
@pytest.mark.parametrize("amount", [None, "0"])
def test_move_without_a_required_amount_is_refused(org, create_opportunity, move_opportunity, role, amount):
    response = move_opportunity(getattr(org, role), create_opportunity(amount=amount), "Proposal")

    assert get_refusal(response) == ("required_fields_missing", {"amount": "required"})


def test_won_requires_its_fields_of_a_manager_who_skips(org, create_opportunity, move_opportunity):
    response = move_opportunity(org.manager, create_opportunity(amount=None), "Won")

    assert get_refusal(response) == ("required_fields_missing", {"amount": "required"})


def test_refused_move_saves_none_of_its_fields(org, create_opportunity, move_opportunity):
    opportunity = create_opportunity(amount=None, expectedClose=None)

    move_opportunity(org.rep, opportunity, "Proposal", amount="500")

    assert org.rep.read("opportunities", opportunity) == opportunity


def test_move_may_fill_the_required_fields(org, create_opportunity, move_opportunity):
    moved = move_opportunity(org.rep, create_opportunity(amount=None), "Proposal", amount="500").json()

    assert (moved["stageId"], moved["amount"], moved["version"]) == (org.stage_ids["Proposal"], "500.00", 2)


@pytest.mark.parametrize(
    ("source", "destination"),
    [("Discovery", "Negotiation"), ("Proposal", "Won"), ("Negotiation", "Discovery")],
)
def test_rep_cannot_skip_a_stage(org, create_opportunity, move_opportunity, source, destination):
    response = move_opportunity(org.rep, create_opportunity(source), destination)

    assert get_refusal(response) == ("stage_skipped", {"stageId": "stage_skipped"})


def test_refused_skip_also_names_the_missing_fields(org, create_opportunity, move_opportunity):
    response = move_opportunity(org.rep, create_opportunity(amount=None), "Won")

    assert response.json()["fieldErrors"] == {"stageId": "stage_skipped", "amount": "required"}


@pytest.mark.parametrize(("source", "destination"), [("Proposal", "Discovery"), ("Negotiation", "Won")])
def test_rep_moves_one_stage(org, create_opportunity, move_opportunity, source, destination):
    assert move_opportunity(org.rep, create_opportunity(source), destination).status_code == 200


def test_manager_may_skip(org, create_opportunity, move_opportunity):
    assert move_opportunity(org.manager, create_opportunity(), "Won").status_code == 200


@pytest.mark.parametrize("changes", [{}, {"lostReason": "  "}])
def test_lost_requires_a_reason(org, create_opportunity, move_opportunity, changes):
    response = move_opportunity(org.rep, create_opportunity(), "Lost", **changes)

    assert get_refusal(response) == ("lost_reason_required", {"lostReason": "required"})


def test_lost_reason_is_refused_on_an_open_opportunity(org, create_opportunity):
    response = org.rep.update("opportunities", create_opportunity(), lostReason="Price")

    assert get_refusal(response)[0] == "not_lost"


def test_entering_a_stage_sets_its_default_probability(org, create_opportunity, move_opportunity):
    assert (
        move_opportunity(org.rep, create_opportunity(probability=35), "Proposal").json()["probability"] == 50
    )


def test_field_that_the_current_stage_requires_cannot_be_cleared(org, create_opportunity):
    response = org.rep.update("opportunities", create_opportunity("Proposal"), expectedClose=None)

    assert get_refusal(response) == ("required_fields_missing", {"expectedClose": "required"})


def test_field_that_became_required_later_does_not_block_other_edits(org, create_opportunity):
    opportunity = create_opportunity(amount=None)
    org.admin.update("stages", {"id": org.stage_ids["Discovery"], "version": 1}, requiredFields=["amount"])

    assert org.rep.update("opportunities", opportunity, title="Cold chain").status_code == 200


def test_reopening_clears_closed_at_and_lost_reason(org, create_opportunity, move_opportunity):
    lost = move_opportunity(org.rep, create_opportunity("Proposal"), "Lost", lostReason="Price").json()

    reopened = org.rep.update("opportunities", lost, stageId=lost["lastOpenStageId"]).json()

    assert reopened["stageId"] == org.stage_ids["Proposal"]
    assert (reopened["closedAt"], reopened["lostReason"]) == (None, None)


@pytest.mark.parametrize("destination", ["Negotiation", "Won"])
def test_rep_cannot_skip_by_way_of_lost(org, create_opportunity, move_opportunity, destination):
    lost = move_opportunity(org.rep, create_opportunity(), "Lost", lostReason="Price").json()

    assert get_refusal(move_opportunity(org.rep, lost, destination))[0] == "stage_skipped"


def test_win_makes_the_customer_active(org, customer, create_opportunity, move_opportunity):
    move_opportunity(org.rep, create_opportunity("Negotiation"), "Won")

    assert org.rep.read("customers", customer)["lifecycle"] == "active"


@pytest.mark.parametrize(
    ("role", "days_ago", "expected_days_ago"),
    [("rep", 3, 3), ("rep", 40, 14), ("manager", 40, 40), ("rep", -2, 0)],
)
def test_closed_at_is_the_clamped_action_time(
    org, create_opportunity, move_opportunity, role, days_ago, expected_days_ago
):
    now = datetime.now(UTC)
    opportunity = create_opportunity("Negotiation")

    with time_machine.travel(now, tick=False):
        occurred_at = (now - timedelta(days_ago)).isoformat()
        won = move_opportunity(getattr(org, role), opportunity, "Won", occurredAt=occurred_at).json()

    assert datetime.fromisoformat(won["closedAt"]) == now - timedelta(expected_days_ago)


def test_history_keeps_the_action_time_and_the_arrival_time(org, create_opportunity, move_opportunity):
    opportunity = create_opportunity()
    occurred_at = datetime.now(UTC) - timedelta(2)
    move_opportunity(org.rep, opportunity, "Proposal", occurredAt=occurred_at.isoformat())

    [change] = org.rep.list("stage-changes", opportunityId=opportunity["id"])

    assert (change["fromStageName"], change["toStageName"]) == ("Discovery", "Proposal")
    assert datetime.fromisoformat(change["occurredAt"]) == occurred_at
    assert change["createdAt"] > opportunity["createdAt"]


def test_stage_changes_are_hidden_outside_the_scope(org, customer, create_opportunity, move_opportunity):
    move_opportunity(org.rep, create_opportunity(), "Proposal")

    assert len(org.colleague.list("stage-changes", customerId=customer["id"])) == 1
    assert org.south_rep.list("stage-changes", customerId=customer["id"]) == []


def test_rename_reaches_the_stage_changes(org, create_opportunity, move_opportunity):
    moved = move_opportunity(org.rep, create_opportunity(), "Proposal").json()

    org.rep.update("opportunities", moved, title="Cold chain")

    assert org.rep.list("stage-changes")[0]["opportunityTitle"] == "Cold chain"


def test_concurrent_moves_record_one_change(org, create_opportunity, move_opportunity):
    opportunity = create_opportunity()

    responses = run_concurrently(*[lambda: move_opportunity(org.rep, opportunity, "Proposal")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(org.rep.list("stage-changes")) == 1
