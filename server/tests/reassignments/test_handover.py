import pytest

from quotaline.core.clock import get_current_time
from quotaline.leads.models import LeadStatus
from tests.support.concurrency import run_concurrently
from tests.support.rows import insert_activity, insert_lead, insert_opportunity

ONE_OF_EACH = {"customers": 1, "leads": 1, "opportunities": 1, "activities": 1}


@pytest.fixture(autouse=True)
def open_and_closed_records(org, customer):
    now = get_current_time()
    insert_lead(org.rep)
    insert_lead(org.rep, status=LeadStatus.DISQUALIFIED)
    insert_opportunity(org, org.rep, customer)
    insert_opportunity(org, org.rep, customer, "Won", closed_at=now)
    insert_activity(org.rep)
    insert_activity(org.rep, done=True, completed_at=now)


def hand_over(actor, previous_owner, new_owner, **options):
    return actor.post(f"/users/{previous_owner.id}/handover", {"ownerId": new_owner.id, **options})


def preview_handover(actor, previous_owner, **params):
    return actor.get(f"/users/{previous_owner.id}/handover", **params)


def count_owned_records(org, owner):
    return {entity: len(org.admin.list(entity, ownerId=owner.id)) for entity in ONE_OF_EACH}


def test_preview_counts_customers_and_open_records(org):
    assert preview_handover(org.manager, org.rep).json()["counts"] == ONE_OF_EACH


def test_handover_moves_customers_and_open_records(org):
    response = hand_over(org.manager, org.rep, org.colleague)

    assert response.json() == ONE_OF_EACH
    assert preview_handover(org.manager, org.colleague).json()["counts"] == ONE_OF_EACH


def test_closed_records_keep_their_owner(org):
    hand_over(org.manager, org.rep, org.colleague)

    assert count_owned_records(org, org.rep) == ONE_OF_EACH | {"customers": 0}


def test_handover_moves_only_the_chosen_entities(org):
    hand_over(org.manager, org.rep, org.colleague, entities=["leads"])

    assert count_owned_records(org, org.colleague) == dict.fromkeys(ONE_OF_EACH, 0) | {"leads": 1}


def test_edit_from_before_the_handover_conflicts(org, customer):
    hand_over(org.manager, org.rep, org.colleague)

    assert org.rep.update("customers", customer, industry="Transport").status_code == 409


def test_handover_notifies_the_new_owner_once(org):
    hand_over(org.manager, org.rep, org.colleague)

    assert [item["recordCount"] for item in org.colleague.list("notifications")] == [4]


def test_empty_handover_notifies_nobody(org):
    response = hand_over(org.manager, org.colleague, org.rep)

    assert (response.json(), org.rep.list("notifications")) == (dict.fromkeys(ONE_OF_EACH, 0), [])


def test_deactivated_users_records_can_be_handed_over(org):
    org.admin.patch(f"/users/{org.rep.id}", {"version": 1, "active": False})

    assert hand_over(org.manager, org.rep, org.manager).json() == ONE_OF_EACH


@pytest.mark.parametrize(("includes_customers", "expected_count"), [(True, 0), (False, 1)])
def test_preview_counts_customers_that_stay_out_of_reach(org, includes_customers, expected_count):
    preview = preview_handover(
        org.admin, org.rep, ownerId=org.south_rep.id, includesCustomers=includes_customers
    ).json()

    assert preview["hiddenCustomerCount"] == expected_count


def test_two_concurrent_handovers_move_each_record_once(org):
    responses = run_concurrently(
        lambda: hand_over(org.manager, org.rep, org.colleague),
        lambda: hand_over(org.admin, org.rep, org.south_rep),
    )

    assert sorted(sum(response.json().values()) for response in responses) == [0, 4]


def test_rep_cannot_hand_over(org):
    assert hand_over(org.rep, org.rep, org.colleague).status_code == 403


def test_manager_cannot_take_records_from_outside_the_team(org):
    assert hand_over(org.manager, org.south_rep, org.rep).status_code == 403


def test_manager_cannot_count_records_outside_the_team(org):
    assert preview_handover(org.manager, org.south_rep).status_code == 403


def test_manager_cannot_hand_over_outside_the_team(org):
    assert hand_over(org.manager, org.rep, org.south_rep).status_code == 403


def test_other_companys_user_returns_404(org, other_org):
    assert hand_over(other_org.admin, org.rep, other_org.rep).status_code == 404


def test_handover_to_the_same_user_is_refused(org):
    assert hand_over(org.manager, org.rep, org.rep).json()["fieldErrors"] == {"ownerId": "same_owner"}


def test_handover_appears_in_the_records_history(org, customer):
    hand_over(org.manager, org.rep, org.colleague)

    (entry,) = org.manager.list("history", entity="customers", recordId=customer["id"])
    assert entry["actorId"] == org.manager.id
    assert entry["changes"] == [{"field": "ownerId", "oldValue": org.rep.id, "newValue": org.colleague.id}]


def test_handover_changes_what_sync_compares(org, customer):
    hand_over(org.manager, org.rep, org.colleague)

    assert org.manager.read("customers", customer)["updatedAt"] > customer["updatedAt"]
