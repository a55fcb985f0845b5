import logging

import pytest
from sqlalchemy import select

from quotaline.core.database import get_engine, open_transaction
from quotaline.core.models import Base
from quotaline.integrations.models import Integration
from tests.support.integrations import WEBHOOK_SECRET, configure_integration, run_connection_test

ENGINE_URL = "https://engine.example.com/leads"
MAILBOX = {"mailboxAddress": "log@example.com", "imapHost": "imap.example.com", "imapPassword": "hunter2"}


def save(org, kind, **config):
    return org.admin.put(f"/integrations/{kind}", {"enabled": True, "config": config})


def test_new_company_lists_four_disabled_integrations(org):
    integrations = org.admin.list("integrations")

    assert [(item["kind"], item["enabled"]) for item in integrations] == [
        ("workflow", False),
        ("office", False),
        ("analytics", False),
        ("oa", False),
    ]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/integrations", None),
        ("GET", "/integrations/workflow", None),
        ("PUT", "/integrations/workflow", {"enabled": False}),
        ("POST", "/integrations/workflow/test", None),
        ("GET", "/integrations/workflow/inbound-token", None),
        ("DELETE", "/integrations/workflow/inbound-token", None),
    ],
)
def test_manager_cannot_administer_integrations(org, method, path, body):
    assert org.manager.request(method, path, json=body).status_code == 403


def test_settings_stay_within_their_company(org, other_org):
    configure_integration(org, "workflow", url=ENGINE_URL, secret=WEBHOOK_SECRET)

    assert other_org.admin.get("/integrations/workflow").json()["config"] == {}


def test_saved_secret_is_reported_as_set(org):
    integration = configure_integration(org, "workflow", url=ENGINE_URL, secret=WEBHOOK_SECRET)

    assert (integration["config"], integration["storedSecrets"]) == ({"url": ENGINE_URL}, ["secret"])


def test_omitted_settings_keep_their_values(org):
    configure_integration(org, "workflow", url=ENGINE_URL, secret=WEBHOOK_SECRET)

    integration = org.admin.put("/integrations/workflow", {"enabled": False}).json()

    assert (integration["config"], integration["storedSecrets"]) == ({"url": ENGINE_URL}, ["secret"])


def test_empty_string_clears_a_secret(org):
    configure_integration(org, "workflow", url=ENGINE_URL, secret=WEBHOOK_SECRET)

    assert configure_integration(org, "workflow", enabled=False, secret="")["storedSecrets"] == []


@pytest.mark.parametrize(
    ("kind", "config", "change", "secret_name"),
    [
        ("workflow", {"url": ENGINE_URL, "secret": WEBHOOK_SECRET}, {"url": f"{ENGINE_URL}/2"}, "secret"),
        ("office", MAILBOX, {"imapHost": "other.example.com"}, "imapPassword"),
        ("office", MAILBOX, {"imapSecurity": "none"}, "imapPassword"),
    ],
)
def test_new_address_requires_the_secret_again(org, kind, config, change, secret_name):
    configure_integration(org, kind, **config)

    assert save(org, kind, **change).json()["fieldErrors"] == {f"config.{secret_name}": "secret_required"}


def test_enabling_names_the_missing_settings(org):
    response = save(org, "analytics", provider="metabase", url="https://bi.example.com")

    assert response.json()["fieldErrors"] == {"config.dashboardId": "required", "config.secret": "required"}


def test_incomplete_settings_can_be_saved_while_disabled(org):
    configure_integration(org, "workflow", enabled=False, url=ENGINE_URL)

    assert run_connection_test(org, "workflow") == {
        "ok": False,
        "message": "Fill in and save the required settings first.",
        "missingSettings": ["secret"],
    }


@pytest.mark.parametrize(
    ("kind", "field_name", "value"),
    [
        ("workflow", "url", "ftp://engine.example.com"),
        ("workflow", "url", "https://user:password@engine.example.com"),
        ("workflow", "url", "https://engine.example.com:99999"),
        ("workflow", "url", "https://engine example.com"),
        ("workflow", "secret", "whsec_not base64!"),
        ("workflow", "headerName", "Host"),
        ("workflow", "headerValue", "a\r\nX-Other: b"),
        ("workflow", "unknown", "x"),
        ("office", "imapPort", "70000"),
        ("office", "imapUsername", "a\r\nb"),
        ("office", "composeTemplate", "https://mail.example.com/?to={to}"),
        ("office", "composeTemplate", "https://mail.example.com/?m={mailto}&x={to.__class__}"),
        ("analytics", "dashboardId", "sales"),
        ("oa", "provider", "other"),
    ],
)
def test_invalid_setting_is_named(org, kind, field_name, value):
    assert list(save(org, kind, **{field_name: value}).json()["fieldErrors"]) == [f"config.{field_name}"]


def test_stale_version_returns_409(org):
    configure_integration(org, "analytics", url="https://bi.example.com")

    assert org.admin.put("/integrations/analytics", {"enabled": False, "version": 0}).status_code == 409


def test_connection_test_is_stored_as_the_last_status(org, stub_server):
    configure_integration(org, "analytics", enabled=False, url=stub_server.url)

    result = run_connection_test(org, "analytics")

    integration = org.admin.get("/integrations/analytics").json()
    assert (integration["lastStatus"], integration["lastCheckOk"]) == (result["message"], True)


def test_changed_settings_clear_the_last_status(org, stub_server):
    configure_integration(org, "analytics", url=stub_server.url)
    run_connection_test(org, "analytics")

    assert configure_integration(org, "analytics", url=f"{stub_server.url}/2")["lastStatus"] is None


def test_secret_stored_under_another_key_counts_as_not_set(org):
    configure_integration(org, "workflow", url=ENGINE_URL, secret=WEBHOOK_SECRET)
    with open_transaction() as session:
        session.scalars(select(Integration)).one().encrypted_secrets = {"secret": "undecryptable"}

    assert org.admin.get("/integrations/workflow").json()["storedSecrets"] == []


def test_every_user_learns_which_features_are_on(org):
    configure_integration(org, "office", webdavUrl="https://files.example.com/dav")

    features = org.rep.get("/integrations/features").json()

    assert features == {"enabledKinds": ["office"], "canLogEmail": False, "canBrowseDocuments": True}


def dump_database():
    with get_engine().connect() as connection:
        return str([connection.execute(table.select()).all() for table in Base.metadata.tables.values()])


def test_no_secret_appears_in_a_response_a_log_or_a_column(org, stub_server, closed_port, caplog):
    secret = "s3cr3t-" + "0123456789" * 3
    url = stub_server.url
    stub_server.reply_with({"message": f"{secret} is wrong"}, status_code=401)
    mailbox = {"mailboxAddress": "log@example.com", "imapHost": "127.0.0.1", "imapPort": closed_port}
    configs = {
        "workflow": {"url": url, "secret": secret, "headerName": "X-Key", "headerValue": secret},
        "office": mailbox
        | {"imapPassword": secret, "oauthClientSecret": secret}
        | {"webdavUrl": url, "webdavUsername": "crm", "webdavPassword": secret},
        "analytics": {"provider": "metabase", "url": url, "dashboardId": 1, "secret": secret},
        "oa": {"url": url, "apiKey": secret, "apiSecret": secret},
    }
    responses = []
    with caplog.at_level(logging.DEBUG):
        for kind, config in configs.items():
            path, body = f"/integrations/{kind}", {"enabled": True, "config": config}
            responses += [
                org.admin.put(path, body, headers={"Idempotency-Key": kind}),
                org.admin.put(path, body | {"version": 9}),
                org.admin.put(path, body | {"config": dict.fromkeys(config, f"{secret}\x01")}),
                org.admin.post(f"{path}/test"),
            ]
        responses += [
            org.admin.get(path) for path in ("/integrations", "/sync", "/integrations/analytics/link")
        ]

    assert [response.status_code for response in responses] == [200, 409, 422, 200] * 4 + [200] * 3
    assert secret not in "".join([*(response.text for response in responses), caplog.text, dump_database()])
