from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from joserfc.jwk import RSAKey
from sqlalchemy import update

from quotaline.auth import provider as provider_module
from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.database import get_engine, open_transaction
from tests.support.openid_provider import parse_query

FAILURE_PARAMS = {"state": "app-state", "error": "sign_in_failed"}


def test_company_is_implied_while_the_server_has_one(client, org):
    assert client.get("/auth/company").json() == {"name": "Acme", "slug": "acme"}


def test_company_is_required_when_the_server_has_several(client, org, other_org):
    response = client.get("/auth/company")
    assert (response.status_code, response.json()["code"]) == (422, "company_required")


def test_company_slug_ignores_case_and_surrounding_spaces(client, org, other_org):
    assert client.get("/auth/company", params={"company": " Globex "}).json()["slug"] == "globex"


def test_unknown_company_returns_404(client, org):
    assert client.get("/auth/company", params={"company": "initech"}).status_code == 404


def test_authorize_requires_a_login_and_pkce_at_the_provider(flow, provider):
    location = flow.start().headers["Location"]
    params = parse_query(location)
    assert location.startswith(f"{provider.issuer}/authorize?")
    assert (params["prompt"], params["code_challenge_method"]) == ("login", "S256")
    assert params["redirect_uri"] == "http://testserver/auth/callback"


@pytest.mark.parametrize("redirect_uri", ["https://example.com/auth", "quotaline://auth/other"])
def test_authorize_refuses_an_unlisted_redirect_uri(flow, redirect_uri):
    response = flow.start(redirectUri=redirect_uri)
    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"redirectUri": "redirect_uri_not_allowed"}


def test_authorize_refuses_a_malformed_code_challenge(flow):
    assert flow.start(codeChallenge="short").json()["fieldErrors"] == {"codeChallenge": "invalid"}


def test_authorize_limits_an_address_to_120_starts_a_minute(flow):
    start_time = get_current_time()
    with time_machine.travel(start_time, tick=False):
        status_codes = [flow.start().status_code for _ in range(121)]
    assert status_codes == [302] * 120 + [429]
    with time_machine.travel(start_time + timedelta(seconds=61)):
        assert flow.start().status_code == 302


def test_start_limit_does_not_affect_another_address(flow, monkeypatch):
    monkeypatch.setattr("quotaline.auth.attempts.MAX_STARTS_PER_MINUTE", 1)
    assert [flow.start().status_code for _ in range(2)] == [302, 429]
    flow.client = TestClient(flow.client.app, client=("127.0.0.2", 1))
    assert flow.start().status_code == 302


def test_authorize_returns_to_the_app_when_the_provider_is_down(flow, provider):
    provider.stop()
    assert flow.start().headers["Location"] == "quotaline://auth?state=app-state&error=provider_unavailable"


def test_authorize_returns_to_the_app_at_the_provider_deadline(flow, monkeypatch):
    monkeypatch.setattr(provider_module, "PROVIDER_DEADLINE_SECONDS", 0)
    assert parse_query(flow.start().headers["Location"])["error"] == "provider_unavailable"


def test_authorize_returns_to_the_app_when_the_client_secret_cannot_be_decrypted(flow):
    with open_transaction() as session:
        session.execute(update(Company).values(encrypted_oidc_client_secret="from another key"))
    assert parse_query(flow.start().headers["Location"]) == FAILURE_PARAMS


def test_no_database_connection_is_held_during_a_provider_call(flow, provider):
    connection_counts = []
    provider.on_request = lambda: connection_counts.append(get_engine().pool.checkedout())
    flow.sign_in()
    assert set(connection_counts) == {0}


def test_callback_reports_a_cancelled_sign_in(flow):
    response = flow.call_back({"state": flow.approve()["state"], "error": "access_denied"})
    assert response.headers["Location"] == "quotaline://auth?state=app-state&error=access_denied"


def test_callback_refuses_a_replayed_state(flow):
    params = flow.approve()
    flow.call_back(params)
    assert flow.call_back(params).json()["code"] == "invalid_state"


def test_callback_refuses_an_expired_attempt(flow):
    params = flow.approve()
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert parse_query(flow.call_back(params).headers["Location"]) == FAILURE_PARAMS


def test_callback_refuses_the_code_of_another_attempt(flow):
    assert flow.get_app_params(code=flow.approve()["code"]) == FAILURE_PARAMS


def test_callback_refuses_another_issuers_response(flow):
    assert flow.get_app_params(iss="https://other.example.com") == FAILURE_PARAMS


@pytest.mark.parametrize(
    "claims",
    [
        {"nonce": "other"},
        {"nonce": None},
        {"iss": "https://other.example.com"},
        {"aud": "other-client"},
        {"aud": "other-client", "azp": "quotaline"},
        {"exp": 1},
        {"sub": None},
    ],
    ids=str,
)
def test_callback_refuses_an_id_token_with_a_wrong_claim(flow, provider, claims):
    provider.claims.update(claims)
    assert flow.get_app_params() == FAILURE_PARAMS


def test_callback_refuses_an_id_token_signed_with_another_key(flow, provider):
    provider.signing_key = RSAKey.generate_key(2048)
    assert flow.get_app_params() == FAILURE_PARAMS


@pytest.mark.parametrize(
    "reply",
    [(401, {"error": "invalid_client"}), (200, {"access_token": "a", "token_type": "Bearer"}), (200, [])],
    ids=["expired secret", "no id_token", "not an object"],
)
def test_callback_reports_an_unusable_token_response(flow, provider, reply):
    provider.reply_overrides["/token"] = reply
    assert flow.get_app_params() == FAILURE_PARAMS


def test_callback_refuses_user_info_of_another_subject(flow, provider):
    provider.claims = {"sub": "subject-1"}
    provider.user_info = {"sub": "subject-2", "email": "maya@example.com", "email_verified": True}
    assert flow.get_app_params() == FAILURE_PARAMS
