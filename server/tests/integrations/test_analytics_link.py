"""The Metabase stub follows its static-embedding documentation. No real Metabase runs here."""

import jwt
import pytest

from tests.support.integrations import configure_integration, run_connection_test
from tests.support.stub_server import StubResponse

LINK_PATH = "/integrations/analytics/link"
EMBEDDING_SECRET = "0123456789abcdef" * 4


def decode_token(url):
    return jwt.decode(url.rpartition("/")[2], jwt.Key.from_secret(EMBEDDING_SECRET, "HS256"), ["HS256"])


def answer_as_metabase(request):
    try:
        claims = decode_token(request.path)
    except jwt.InvalidTokenError:
        return StubResponse(b"Message seems corrupt or manipulated", 400)
    if not request.path.startswith("/api/embed/dashboard/") or claims["resource"] != {"dashboard": 7}:
        return StubResponse(b"Not found.", 404)
    return StubResponse({"name": "Sales", "dashcards": [], "parameters": []})


@pytest.fixture
def metabase(org, stub_server):
    stub_server.handler = answer_as_metabase
    config = {"provider": "metabase", "url": stub_server.url, "dashboardId": 7, "secret": EMBEDDING_SECRET}
    configure_integration(org, "analytics", **config)
    return stub_server


def test_link_is_refused_until_it_is_set_up(org):
    assert org.manager.get(LINK_PATH).json()["code"] == "integration_disabled"


def test_rep_gets_no_link(org, metabase):
    assert org.rep.get(LINK_PATH).status_code == 403


def test_plain_link_is_returned_unchanged(org):
    configure_integration(org, "analytics", url="https://bi.example.com/d/7?tab=sales")

    assert org.manager.get(LINK_PATH).json() == {"url": "https://bi.example.com/d/7?tab=sales"}


def test_metabase_link_is_locked_to_its_viewer_and_expires(org, metabase):
    url = org.manager.get(LINK_PATH).json()["url"]

    claims = decode_token(url)
    assert url.startswith(f"{metabase.url}/embed/dashboard/")
    assert claims == {
        "resource": {"dashboard": 7},
        "params": {"viewer_id": org.manager.id},
        "exp": claims["exp"],
    }


@pytest.mark.parametrize(
    ("change", "is_ok", "expected_text"),
    [
        ({}, True, "“Sales”"),
        ({"secret": "f" * 64}, False, "secret key"),
        ({"dashboardId": 8}, False, "dashboard 8"),
    ],
)
def test_connection_test_verifies_secret_and_dashboard(org, metabase, change, is_ok, expected_text):
    configure_integration(org, "analytics", **change)

    result = run_connection_test(org, "analytics")

    assert (result["ok"], expected_text in result["message"]) == (is_ok, True)


@pytest.mark.parametrize(("status_code", "is_ok"), [(200, True), (302, True), (404, False), (502, False)])
def test_plain_link_is_tested_for_reachability(org, stub_server, status_code, is_ok):
    stub_server.reply_with(status_code=status_code)
    configure_integration(org, "analytics", url=stub_server.url)

    assert run_connection_test(org, "analytics")["ok"] is is_ok
