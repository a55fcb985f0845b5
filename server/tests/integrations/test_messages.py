from string import Formatter

import pytest

from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from tests.support.integrations import WEBHOOK_SECRET, configure_integration, run_connection_test

MESSAGE_BY_NAME = {name: value for name, value in vars(messages).items() if isinstance(value, LocalizedText)}


@pytest.fixture
def failing_engine(org, stub_server):
    stub_server.reply_with({}, status_code=503)
    configure_integration(org, "workflow", url=stub_server.url, secret=WEBHOOK_SECRET)


def choose_spanish(actor):
    actor.patch("/me", {"language": "es"})


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


def test_spanish_uses_only_the_placeholders_of_english():
    faulty_names = [
        name
        for name, message in MESSAGE_BY_NAME.items()
        if not get_placeholders(message.es) <= get_placeholders(message.en)
    ]

    assert faulty_names == []


def test_connection_test_answers_in_the_callers_language(org, stub_server):
    stub_server.reply_with({}, status_code=404)
    configure_integration(org, "office", webdavUrl=stub_server.url)
    choose_spanish(org.admin)

    assert run_connection_test(org, "office")["message"] == "Documentos: 127.0.0.1 no tiene esa carpeta."


def test_last_status_is_in_the_readers_language(org, failing_engine):
    run_connection_test(org, "workflow")
    choose_spanish(org.admin)

    assert org.admin.get("/integrations/workflow").json()["lastStatus"] == "127.0.0.1 respondió con HTTP 503."


def test_routing_error_is_in_the_readers_language(org, failing_engine):
    path = f"/leads/{org.rep.create('leads', name='Omar Haddad')['id']}/routing"
    choose_spanish(org.manager)

    errors = [org.manager.post(path).json()["error"], org.rep.get(path).json()["lastError"]]

    assert errors == ["127.0.0.1 respondió con HTTP 503.", "127.0.0.1 answered with HTTP 503."]
