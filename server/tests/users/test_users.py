import pytest

from quotaline.users.models import Role
from tests.support.concurrency import run_concurrently
from tests.support.organization import create_actor

INVITATION = {"displayName": "Lena Fischer", "email": "lena@example.com"}


def update_user(admin, user, **changes):
    return admin.update("users", admin.read("users", {"id": user.id}), **changes)


def test_invited_user_is_an_active_rep_who_has_never_signed_in(org):
    user = org.admin.create("users", **INVITATION)

    assert (user["role"], user["active"], user["firstSignedInAt"]) == ("rep", True, None)


def test_email_is_stored_in_lower_case(org):
    user = org.admin.create("users", **INVITATION | {"email": " Lena@Example.COM "})

    assert user["email"] == "lena@example.com"


@pytest.mark.parametrize(
    ("changes", "field_errors"),
    [
        ({"displayName": " "}, {"displayName": "required"}),
        ({"email": ""}, {"email": "required"}),
        ({"email": "lena@"}, {"email": "invalid"}),
        ({"email": "MAYA@example.com"}, {"email": "email_taken"}),
        ({"role": "owner"}, {"role": "invalid"}),
    ],
)
def test_invalid_invitation_names_the_field(org, changes, field_errors):
    assert org.admin.post("/users", INVITATION | changes).json()["fieldErrors"] == field_errors


def test_inviting_a_deactivated_user_again_has_its_own_code(org):
    update_user(org.admin, org.rep, active=False)

    response = org.admin.post("/users", INVITATION | {"email": org.rep.email})

    assert response.json()["code"] == "email_taken_by_inactive_user"


def test_email_cannot_change_to_a_colleagues(org):
    assert update_user(org.admin, org.rep, email=org.colleague.email).json()["code"] == "email_taken"


def test_two_companies_can_invite_one_email(org, other_org):
    org.admin.create("users", **INVITATION)

    assert other_org.admin.post("/users", INVITATION).status_code == 201


def test_manager_cannot_invite(org):
    assert org.manager.post("/users", INVITATION).status_code == 403


def test_user_cannot_promote_themselves(org):
    assert update_user(org.manager, org.manager, role="admin").status_code == 403


def test_other_companys_user_returns_404(org, other_org):
    assert other_org.admin.patch(f"/users/{org.rep.id}", {"version": 1, "active": False}).status_code == 404


def test_list_filters_by_territory_and_sorts_by_name(org):
    users = org.south_rep.list("users", territoryId=org.north_a_id, sort="displayName")

    assert [user["displayName"] for user in users] == ["Maya Chen", "Tom Okafor"]


def test_new_role_applies_to_the_next_request(org):
    update_user(org.admin, org.rep, role="admin")

    assert org.rep.post("/territories", {"name": "West"}).status_code == 201


def test_manager_who_becomes_a_rep_stops_managing(org):
    update_user(org.admin, org.manager, role="rep")

    assert org.admin.read("territories", {"id": org.north_id})["managerId"] is None


def test_deactivated_user_gets_401_user_deactivated(org):
    update_user(org.admin, org.rep, active=False)

    response = org.rep.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "user_deactivated")


def test_deactivated_user_keeps_their_territories(org):
    assert update_user(org.admin, org.rep, active=False).json()["territoryIds"] == [org.north_a_id]


def test_reactivation_does_not_restore_old_sessions(org):
    update_user(org.admin, org.rep, active=False)
    update_user(org.admin, org.rep, active=True)

    assert org.rep.get("/me").json()["code"] == "unauthenticated"


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "manager"}, {"role": "rep"}])
def test_last_active_admin_stays(org, client, changes):
    other_admin = create_actor(client, org.company_id, "Noor Aziz", Role.ADMIN)
    update_user(org.admin, other_admin, active=False)

    assert update_user(org.admin, org.admin, **changes).json()["code"] == "last_admin"


def test_admin_can_step_down_while_another_remains(org, client):
    create_actor(client, org.company_id, "Noor Aziz", Role.ADMIN)

    assert update_user(org.admin, org.admin, role="manager").json()["role"] == "manager"


@pytest.mark.parametrize("_attempt", range(3))
def test_two_admins_who_step_down_concurrently_leave_one(org, client, _attempt):
    other_admin = create_actor(client, org.company_id, "Noor Aziz", Role.ADMIN)

    responses = run_concurrently(
        lambda: org.admin.patch(f"/users/{org.admin.id}", {"version": 1, "role": "rep"}),
        lambda: other_admin.patch(f"/users/{other_admin.id}", {"version": 1, "active": False}),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert len(org.rep.list("users", role="admin", active=True)) == 1
