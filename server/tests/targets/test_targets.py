import pytest

from tests.support.concurrency import run_concurrently
from tests.support.targets import QUARTER, build_rep_share, build_territory_share, create_split, create_target


def post_target(actor, territory_id, **fields):
    return actor.post("/targets", {**QUARTER, "territoryId": territory_id, "amount": "60000", **fields})


def test_new_target_gets_the_company_currency(north_target):
    assert (north_target["amount"], north_target["currency"]) == ("100000.00", "USD")


def test_rep_cannot_set_a_target(org):
    assert post_target(org.rep, org.north_a_id).status_code == 403


def test_manager_cannot_set_a_target_outside_the_subtree(org):
    assert post_target(org.manager, org.south_id).status_code == 403


def test_another_companys_target_returns_404(other_org, north_target):
    assert other_org.admin.get(f"/targets/{north_target['id']}/progress").status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"periodStart": "2027-02-01"}, {"periodStart": "not_period_start"}),
        ({"amount": "10.005"}, {"amount": "too_many_decimals"}),
    ],
)
def test_invalid_target_names_the_field(org, fields, expected_errors):
    assert post_target(org.manager, org.north_id, **fields).json()["fieldErrors"] == expected_errors


def test_rep_target_requires_a_rep_of_the_territory(org):
    response = post_target(org.admin, org.north_id, ownerUserId=org.south_rep.id)

    assert response.json()["fieldErrors"] == {"ownerUserId": "outside_territory"}


def test_concurrent_targets_for_one_period_create_one(org):
    responses = run_concurrently(*[lambda: post_target(org.manager, org.north_id)] * 2)

    assert {response.json().get("code") for response in responses} == {None, "target_exists"}


def test_child_inherits_the_parents_currency(org):
    parent = create_target(org.manager, org.north_id, currency="EUR")

    assert post_target(org.manager, org.north_a_id, parentTargetId=parent["id"]).json()["currency"] == "EUR"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amount": "100000.01"}, "split_exceeds_parent"),
        ({"periodType": "month"}, "period_mismatch"),
        ({"currency": "EUR"}, "currency_mismatch"),
    ],
)
def test_child_must_fit_its_parent(org, north_target, fields, expected_code):
    response = post_target(org.manager, org.north_a_id, parentTargetId=north_target["id"], **fields)

    assert response.json()["code"] == expected_code


def test_concurrent_children_cannot_exceed_the_parent(org, north_target):
    def post_child(rep):
        return post_target(org.manager, org.north_a_id, ownerUserId=rep.id, parentTargetId=north_target["id"])

    responses = run_concurrently(lambda: post_child(org.rep), lambda: post_child(org.colleague))

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_concurrent_raises_of_two_children_cannot_exceed_the_parent(org, north_target):
    shares = [build_rep_share(org.rep, "40000"), build_rep_share(org.colleague, "40000")]
    first_child, second_child = create_split(org.manager, north_target, *shares)

    responses = run_concurrently(
        lambda: org.manager.update("targets", first_child, amount="60000"),
        lambda: org.admin.update("targets", second_child, amount="60000"),
    )

    assert {response.json().get("code") for response in responses} == {None, "split_exceeds_parent"}


def test_parent_cannot_be_lowered_below_its_children(org, north_target):
    create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))

    response = org.manager.update("targets", org.manager.read("targets", north_target), amount="59999.99")

    assert response.json()["fieldErrors"] == {"amount": "amount_below_split"}


@pytest.fixture
def delegated_target(org, north_target):
    """North-A's share of North, with `colleague` promoted to manager of North-A."""
    org.admin.update("users", org.admin.get(f"/users/{org.colleague.id}").json(), role="manager")
    return create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))[0]


def test_sub_manager_cannot_change_their_own_share(org, delegated_target):
    assert org.colleague.update("targets", delegated_target, amount="1").status_code == 403
    assert org.colleague.delete(f"/targets/{delegated_target['id']}", version=1).status_code == 403


def test_sub_manager_splits_their_own_share(org, delegated_target):
    (child,) = create_split(org.colleague, delegated_target, build_rep_share(org.rep, "60000"))

    assert child["parentTargetId"] == delegated_target["id"]


def test_split_target_cannot_be_deleted(org, north_target):
    create_split(org.manager, north_target, build_rep_share(org.rep, "1"))

    assert org.manager.delete(f"/targets/{north_target['id']}", version=2).json()["code"] == "target_is_split"


def test_deleted_target_leaves_the_list(org, north_target):
    org.manager.delete(f"/targets/{north_target['id']}", version=1)

    assert org.manager.list("targets") == []


def test_list_finds_a_target_by_its_territorys_name(org, north_target):
    south_target = create_target(org.admin, org.south_id)

    assert org.admin.list("targets", query="sou", periodType="quarter") == [south_target]
