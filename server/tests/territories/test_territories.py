import pytest

from quotaline.territories.rules import MAX_TERRITORY_DEPTH
from tests.support.concurrency import run_concurrently


def update_territory(actor, territory_id, **changes):
    return actor.update("territories", actor.read("territories", {"id": territory_id}), **changes)


def create_chain(org, depth):
    """Return the id of the deepest territory."""
    parent_id = None
    for level in range(depth):
        parent_id = org.admin.create("territories", name=f"Level {level}", parentId=parent_id)["id"]
    return parent_id


def delete_territory(actor, territory_id):
    return actor.delete(f"/territories/{territory_id}", version=1)


def test_child_is_listed_under_its_parent(org):
    child = org.admin.create("territories", name="South-A", parentId=org.south_id)

    assert org.rep.list("territories", parentId=org.south_id) == [child]


@pytest.mark.parametrize(
    ("name", "code"), [(" ", "required"), ("x" * 61, "too_long"), ("SOUTH", "territory_name_taken")]
)
def test_invalid_name_is_refused(org, name, code):
    assert org.admin.post("/territories", {"name": name}).json()["fieldErrors"] == {"name": code}


def test_name_can_repeat_under_another_parent(org):
    assert org.admin.post("/territories", {"name": "South", "parentId": org.north_id}).status_code == 201


def test_move_beside_a_namesake_is_refused(org):
    org.admin.create("territories", name="North-A")

    assert update_territory(org.admin, org.north_a_id, parentId=None).json()["code"] == "territory_name_taken"


def test_manager_cannot_create(org):
    assert org.manager.post("/territories", {"name": "North-B", "parentId": org.north_id}).status_code == 403


def test_manager_cannot_edit_their_own_territory(org):
    assert update_territory(org.manager, org.north_id, name="Everything").status_code == 403


def test_manager_cannot_delete(org):
    assert delete_territory(org.manager, org.north_a_id).status_code == 403


def test_other_companys_parent_returns_404(org, other_org):
    assert update_territory(org.admin, org.south_id, parentId=other_org.north_id).status_code == 404


def test_rep_cannot_be_the_manager(org):
    response = update_territory(org.admin, org.south_id, managerId=org.south_rep.id)

    assert response.json()["fieldErrors"] == {"managerId": "manager_role_required"}


def test_deactivated_user_cannot_be_the_manager(org):
    org.admin.patch(f"/users/{org.manager.id}", {"version": 1, "active": False})

    assert (
        update_territory(org.admin, org.south_id, managerId=org.manager.id).json()["code"] == "user_inactive"
    )


def test_moved_territory_brings_its_customers_to_the_new_manager(org):
    customer = org.south_rep.create("customers", name="Cobalt Foods")

    update_territory(org.admin, org.south_id, parentId=org.north_a_id)

    assert org.manager.list("customers") == [customer]


@pytest.mark.parametrize("parent_attribute", ["north_id", "north_a_id"])
def test_territory_cannot_move_under_itself_or_a_descendant(org, parent_attribute):
    response = update_territory(org.admin, org.north_id, parentId=getattr(org, parent_attribute))

    assert response.json()["fieldErrors"] == {"parentId": "territory_cycle"}


@pytest.mark.parametrize("_attempt", range(3))
def test_two_concurrent_moves_cannot_make_a_cycle(org, _attempt):
    responses = run_concurrently(
        lambda: org.admin.patch(f"/territories/{org.north_id}", {"version": 1, "parentId": org.south_id}),
        lambda: org.admin.patch(f"/territories/{org.south_id}", {"version": 1, "parentId": org.north_a_id}),
    )

    assert {response.json().get("code") for response in responses} == {None, "territory_cycle"}


def test_child_below_the_depth_limit_is_refused(org):
    body = {"name": "Deeper", "parentId": create_chain(org, MAX_TERRITORY_DEPTH)}

    assert org.admin.post("/territories", body).json()["code"] == "territory_too_deep"


def test_move_counts_the_depth_of_descendants(org):
    parent_id = create_chain(org, MAX_TERRITORY_DEPTH - 1)

    assert (
        update_territory(org.admin, org.north_id, parentId=parent_id).json()["code"] == "territory_too_deep"
    )
    assert update_territory(org.admin, org.south_id, parentId=parent_id).status_code == 200


def test_customer_counts_cover_each_territory_and_none(org):
    org.rep.create("customers", name="Borealis Logistics")
    org.colleague.create("customers", name="Alder Clinics")
    org.admin.create("customers", name="Cobalt Foods")

    counts = org.admin.get("/territories/customer-counts").json()

    assert counts == {"byTerritoryId": {org.north_a_id: 2}, "withoutTerritory": 1}


def test_customer_counts_exclude_unreadable_customers(org):
    org.rep.create("customers", name="Borealis Logistics")

    assert org.south_rep.get("/territories/customer-counts").json()["byTerritoryId"] == {}


def test_territory_with_children_cannot_be_deleted(org):
    assert delete_territory(org.admin, org.north_id).json()["code"] == "territory_has_children"


def test_territory_with_customers_cannot_be_deleted(org):
    org.south_rep.create("customers", name="Cobalt Foods")

    assert delete_territory(org.admin, org.south_id).json()["code"] == "territory_has_customers"


def test_deleting_with_a_stale_version_returns_409(org):
    update_territory(org.admin, org.south_id, name="Southeast")

    assert delete_territory(org.admin, org.south_id).status_code == 409


def test_deletion_syncs_the_former_members(org):
    cursor = org.admin.get("/sync").json()["cursor"]

    delete_territory(org.admin, org.south_id)

    changed_users = org.admin.get("/sync", since=cursor).json()["changedRecords"]["users"]
    assert [(user["id"], user["territoryIds"]) for user in changed_users] == [(org.south_rep.id, [])]


def test_moved_customers_keep_their_owner_and_get_a_new_version(org):
    customer = org.south_rep.create("customers", name="Cobalt Foods")

    response = org.admin.post(f"/territories/{org.south_id}/move-customers", {"destinationId": org.north_id})

    moved_customer = org.admin.read("customers", customer)
    assert response.json() == {"movedCount": 1}
    assert (moved_customer["territoryId"], moved_customer["ownerId"], moved_customer["version"]) == (
        org.north_id,
        org.south_rep.id,
        2,
    )


def test_customers_cannot_move_to_another_companys_territory(org, other_org):
    body = {"destinationId": other_org.north_id}

    assert org.admin.post(f"/territories/{org.south_id}/move-customers", body).status_code == 404


def test_manager_cannot_move_a_territorys_customers(org):
    body = {"destinationId": org.north_id}

    assert org.manager.post(f"/territories/{org.south_id}/move-customers", body).status_code == 403
