from tests.support.concurrency import run_concurrently
from tests.support.targets import (
    build_rep_share,
    build_territory_share,
    create_split,
    create_target,
    save_split,
)


def list_amounts(actor, **params):
    targets = actor.list("targets", **params)
    return {target["ownerUserId"] or target["territoryId"]: target["amount"] for target in targets}


def copy_target(actor, target, period_start="2027-04-01"):
    return actor.post(f"/targets/{target['id']}/copy", {"periodStart": period_start})


def update_user(org, user, **changes):
    response = org.admin.update("users", org.admin.get(f"/users/{user.id}").json(), **changes)
    assert response.status_code == 200, response.text


def test_split_may_equal_the_parent(org, north_target):
    shares = [build_rep_share(org.rep, "60000"), build_rep_share(org.colleague, "40000")]

    children = create_split(org.manager, north_target, *shares)

    assert [(child["amount"], child["territoryId"]) for child in children] == [
        ("60000.00", org.north_a_id),
        ("40000.00", org.north_a_id),
    ]


def test_split_above_the_parent_is_refused(org, north_target):
    shares = [build_rep_share(org.rep, "60000"), build_rep_share(org.colleague, "50000")]

    response = save_split(org.manager, north_target, *shares)

    assert response.json()["fieldErrors"] == {"children": "split_exceeds_parent"}


def test_refused_split_saves_no_row(org, north_target):
    shares = [build_rep_share(org.rep, "1"), build_territory_share(org.south_id, "1")]

    response = save_split(org.admin, north_target, *shares)

    assert response.json()["fieldErrors"] == {"children.1.territoryId": "outside_territory"}
    assert org.admin.list("targets") == [north_target]


def test_split_refuses_a_rep_twice(org, north_target):
    response = save_split(org.manager, north_target, *[build_rep_share(org.rep, "1")] * 2)

    assert response.json()["code"] == "duplicate_child"


def test_split_refuses_a_deactivated_rep(org, north_target):
    update_user(org, org.rep, active=False)

    assert (
        save_split(org.manager, north_target, build_rep_share(org.rep, "1")).json()["code"] == "user_inactive"
    )


def test_concurrent_splits_save_one_and_return_409_for_the_other(org, north_target):
    responses = run_concurrently(
        lambda: save_split(org.manager, north_target, build_rep_share(org.rep, "70000")),
        lambda: save_split(org.admin, north_target, build_rep_share(org.colleague, "70000")),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(org.admin.list("targets", parentTargetId=north_target["id"])) == 1


def test_lowering_a_share_while_it_is_being_split_cannot_over_split_it(org, north_target):
    (child,) = create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))
    parent = org.manager.read("targets", north_target)

    responses = run_concurrently(
        lambda: save_split(org.manager, parent, build_territory_share(org.north_a_id, "10000")),
        lambda: save_split(org.admin, child, build_rep_share(org.rep, "50000")),
    )

    assert [response.status_code for response in responses] in ([200, 409], [422, 200])


def test_saving_again_keeps_ids_and_removes_omitted_children(org, north_target):
    shares = [build_rep_share(org.rep, "1"), build_rep_share(org.colleague, "2")]
    kept_child, _ = create_split(org.manager, north_target, *shares)

    create_split(org.manager, org.manager.read("targets", north_target), build_rep_share(org.rep, "3"))

    (child,) = org.manager.list("targets", parentTargetId=north_target["id"])
    assert (child["id"], child["amount"], child["version"]) == (kept_child["id"], "3.00", 2)


def test_split_adopts_a_matching_target_without_a_parent(org, north_target):
    orphan = create_target(org.manager, org.north_a_id, "5000")

    (child,) = create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))

    assert (child["id"], child["parentTargetId"]) == (orphan["id"], north_target["id"])


def test_split_does_not_adopt_a_target_in_another_currency(org, north_target):
    create_target(org.manager, org.north_a_id, currency="EUR")

    response = save_split(org.manager, north_target, build_territory_share(org.north_a_id, "1"))

    assert response.json()["code"] == "currency_mismatch"


def test_split_does_not_take_a_child_of_another_split(org, north_target):
    create_split(org.manager, create_target(org.manager, org.north_a_id), build_rep_share(org.rep, "1"))

    response = save_split(org.manager, north_target, build_rep_share(org.rep, "2"))

    assert response.json()["fieldErrors"] == {"children.0": "target_managed_elsewhere"}


def create_two_level_split(org, north_target):
    (child,) = create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))
    create_split(
        org.manager, child, build_rep_share(org.rep, "35000"), build_rep_share(org.colleague, "25000")
    )
    return org.manager.read("targets", north_target)


def test_split_cannot_remove_a_child_that_is_split(org, north_target):
    parent = create_two_level_split(org, north_target)

    assert save_split(org.manager, parent).json()["code"] == "target_is_split"


def test_split_cannot_lower_a_child_below_its_own_split(org, north_target):
    parent = create_two_level_split(org, north_target)

    response = save_split(org.manager, parent, build_territory_share(org.north_a_id, "59999"))

    assert response.json()["fieldErrors"] == {"children.0.amount": "amount_below_split"}


def test_rep_target_cannot_be_split(org, north_target):
    (child,) = create_split(org.manager, north_target, build_rep_share(org.rep, "10"))

    assert save_split(org.manager, child).json()["code"] == "target_not_splittable"


def test_copy_repeats_every_level_of_the_split(org, north_target):
    create_two_level_split(org, north_target)

    copy = copy_target(org.manager, north_target).json()

    assert list_amounts(org.manager, periodStart="2027-04-01") == list_amounts(
        org.manager, periodStart="2027-01-01"
    )
    assert len(org.manager.list("targets", parentTargetId=copy["children"][0]["id"])) == 2


def test_copy_leaves_out_a_deactivated_rep(org, north_target):
    create_two_level_split(org, north_target)
    update_user(org, org.colleague, active=False)

    copy_target(org.manager, north_target)

    assert set(list_amounts(org.manager, periodStart="2027-04-01")) == {
        org.north_id,
        org.north_a_id,
        org.rep.id,
    }


def test_copy_keeps_a_target_that_the_period_already_has(org, north_target):
    create_two_level_split(org, north_target)
    create_target(org.manager, org.north_a_id, "7", ownerUserId=org.rep.id, periodStart="2027-04-01")

    copy_target(org.manager, north_target)

    assert list_amounts(org.manager, periodStart="2027-04-01")[org.rep.id] == "7.00"


def test_second_copy_is_refused(org, north_target):
    copy_target(org.manager, north_target)

    assert copy_target(org.manager, north_target).json()["code"] == "target_exists"
