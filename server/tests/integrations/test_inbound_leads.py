from uuid import uuid4

import pytest
from sqlalchemy import select

from quotaline.core.database import open_transaction
from quotaline.core.idempotency import StoredResponse
from tests.support.integrations import WEBHOOK_SECRET, configure_integration

TOKEN_PATH = "/integrations/workflow/inbound-token"


@pytest.fixture
def token(org):
    return org.admin.post(TOKEN_PATH, {"ownerId": org.rep.id}).json()["token"]


def post_lead(client, token, **fields):
    headers = {"Authorization": f"Bearer {token}"}
    return client.post("/inbound/leads", json={"name": "Lena Alder", **fields}, headers=headers)


@pytest.mark.parametrize(("fields", "source"), [({}, "web"), ({"source": "workflow"}, "workflow")])
def test_lead_belongs_to_the_configured_owner(org, client, token, fields, source):
    lead = org.rep.read("leads", post_lead(client, token, **fields).json())

    assert (lead["ownerId"], lead["source"]) == (org.rep.id, source)


@pytest.mark.parametrize("fields", [{"source": "manual"}, {"ownerId": "x"}, {"name": " "}, {"email": "lena"}])
def test_invalid_field_is_named(client, token, fields):
    assert post_lead(client, token, **fields).json()["fieldErrors"].keys() == fields.keys()


def test_repeated_id_creates_one_lead(org, client, token):
    lead_id = str(uuid4())

    status_codes = [post_lead(client, token, id=lead_id).status_code for _ in range(2)]

    assert (status_codes, len(org.rep.list("leads"))) == ([201, 409], 1)


def test_inbound_lead_is_routed(org, client, token, stub_server):
    configure_integration(org, "workflow", url=stub_server.url, secret=WEBHOOK_SECRET)

    assert org.rep.read("leads", post_lead(client, token).json())["routingStatus"] == "pending"


def test_revoked_token_is_refused(org, client, token):
    org.admin.delete(TOKEN_PATH)

    assert post_lead(client, token).status_code == 401


def test_replaced_token_is_refused(org, client, token):
    org.admin.post(TOKEN_PATH, {"ownerId": org.rep.id})

    assert post_lead(client, token).status_code == 401


def test_inbound_token_is_no_session(client, token):
    assert client.get("/leads", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_owner_changes_without_a_new_token(org, client, token):
    org.admin.patch(TOKEN_PATH, {"ownerId": org.colleague.id})

    assert org.admin.read("leads", post_lead(client, token).json())["ownerId"] == org.colleague.id


def test_admin_receives_leads_of_a_deactivated_owner(org, client, token):
    org.admin.update("users", org.admin.read("users", {"id": org.rep.id}), active=False)

    assert org.admin.read("leads", post_lead(client, token).json())["ownerId"] == org.admin.id


def test_owner_of_another_company_is_refused(org, other_org):
    assert org.admin.post(TOKEN_PATH, {"ownerId": other_org.rep.id}).status_code == 404


def test_token_is_neither_stored_nor_shown_again(org):
    response = org.admin.post(TOKEN_PATH, {"ownerId": org.rep.id}, headers={"Idempotency-Key": "issue"})

    assert response.json()["token"] not in org.admin.get(TOKEN_PATH).text
    with open_transaction() as session:
        assert session.scalars(select(StoredResponse)).all() == []
