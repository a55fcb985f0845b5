from uuid import uuid4

import pytest


@pytest.fixture
def north_a(org):
    return org.admin.read("territories", {"id": org.north_a_id})


@pytest.fixture
def rep(org):
    return org.admin.read("users", {"id": org.rep.id})


def test_invited_user_joins_their_territories(org):
    user = org.admin.create(
        "users", displayName="Lena", email="lena@example.com", territoryIds=[org.south_id]
    )

    assert user["territoryIds"] == [org.south_id]
    assert user["id"] in org.admin.read("territories", {"id": org.south_id})["memberIds"]


def test_new_territory_appears_on_its_members(org, rep):
    territory = org.admin.create("territories", name="West", memberIds=[org.rep.id, org.rep.id])

    assert territory["memberIds"] == [org.rep.id]
    assert set(org.admin.read("users", rep)["territoryIds"]) == {org.north_a_id, territory["id"]}


def test_moving_a_user_returns_the_new_territories(org, rep):
    moved_user = org.admin.update("users", rep, territoryIds=[org.south_id]).json()

    assert (moved_user["territoryIds"], moved_user["version"]) == ([org.south_id], 2)


def test_moving_a_user_syncs_both_territories(org, rep):
    cursor = org.admin.get("/sync").json()["cursor"]

    org.admin.update("users", rep, territoryIds=[org.south_id])

    changed_territories = org.admin.get("/sync", since=cursor).json()["changedRecords"]["territories"]
    assert {territory["id"] for territory in changed_territories} == {org.north_a_id, org.south_id}


def test_removing_a_member_syncs_only_that_user(org, north_a):
    cursor = org.admin.get("/sync").json()["cursor"]

    org.admin.update("territories", north_a, memberIds=[org.colleague.id])

    changed_users = org.admin.get("/sync", since=cursor).json()["changedRecords"]["users"]
    assert [(user["id"], user["territoryIds"]) for user in changed_users] == [(org.rep.id, [])]


def test_stale_member_list_cannot_undo_a_user_edit(org, north_a, rep):
    org.admin.update("users", rep, territoryIds=[])

    assert org.admin.update("territories", north_a, memberIds=north_a["memberIds"]).status_code == 409


def test_stale_territory_list_cannot_undo_a_territory_edit(org, north_a, rep):
    org.admin.update("territories", north_a, memberIds=[])

    assert org.admin.update("users", rep, territoryIds=rep["territoryIds"]).status_code == 409


def test_removed_member_loses_the_territorys_customers(org, north_a):
    org.colleague.create("customers", name="Borealis Logistics")

    org.admin.update("territories", north_a, memberIds=[org.colleague.id])

    assert org.rep.list("customers") == []


def test_deactivated_user_cannot_be_added(org, rep):
    org.admin.update("users", rep, active=False)

    response = org.admin.post("/territories", {"name": "West", "memberIds": [org.rep.id]})

    assert response.json()["fieldErrors"] == {"memberIds": "user_inactive"}


def test_deactivated_member_can_stay_when_the_members_change(org, north_a, rep):
    org.admin.update("users", rep, active=False)

    assert org.admin.update("territories", north_a, memberIds=[org.rep.id]).json()["memberIds"] == [
        org.rep.id
    ]


def test_other_companys_user_cannot_be_added(org, other_org, north_a):
    assert org.admin.update("territories", north_a, memberIds=[other_org.rep.id]).status_code == 404


def test_unknown_territory_saves_no_user(org):
    body = {"displayName": "Lena", "email": "lena@example.com", "territoryIds": [str(uuid4())]}

    assert org.admin.post("/users", body).status_code == 404
    assert org.admin.list("users", query="Lena") == []
