"""Runs the flow that the repository ships."""

import json
import shutil
from datetime import timedelta

import pytest

from quotaline.integrations.workflow.queue import drain_routing_queue
from tests.support.integrations import WEBHOOK_SECRET, configure_integration, run_connection_test
from tests.support.processes import find_free_port, is_listening, run_process

pytestmark = pytest.mark.real_server


@pytest.fixture(scope="module")
def engine_url(pytestconfig, tmp_path_factory):
    repository = pytestconfig.rootpath.parent
    directory = tmp_path_factory.mktemp("node-red")
    port = find_free_port()
    settings = {
        "uiHost": "127.0.0.1",
        "uiPort": port,
        "httpAdminRoot": False,
        "flowFile": "flows.json",
        "credentialSecret": False,
        "functionExternalModules": True,
        "externalModules": {"autoInstall": False, "palette": {"allowInstall": False}},
        "telemetry": {"enabled": False, "updateNotification": False},
    }
    (directory / "settings.js").write_text(f"module.exports = {json.dumps(settings)};")
    shutil.copy(repository / "examples/node-red/round-robin.json", directory / "flows.json")
    log_path = directory / "node-red.log"
    with run_process(
        [
            repository / "node_modules/.bin/node-red",
            "--userDir",
            directory,
            "--settings",
            directory / "settings.js",
        ],
        log_path,
        lambda: "Started flows" in log_path.read_text() and is_listening(port),
        QUOTALINE_WEBHOOK_SECRET=WEBHOOK_SECRET,
    ):
        yield f"http://127.0.0.1:{port}/quotaline/leads"


def test_connection_test_succeeds(org, engine_url):
    configure_integration(org, "workflow", url=engine_url, secret=WEBHOOK_SECRET)

    assert run_connection_test(org, "workflow")["ok"] is True


def test_flow_refuses_another_secret(org, engine_url):
    configure_integration(org, "workflow", url=engine_url, secret="whsec_b3RoZXItc2lnbmluZy1rZXk=")

    assert run_connection_test(org, "workflow") == {
        "ok": False,
        "message": "127.0.0.1 refused the credentials (HTTP 401).",
    }


def test_new_leads_go_to_each_rep_in_turn(org, engine_url):
    configure_integration(org, "workflow", url=engine_url, secret=WEBHOOK_SECRET)
    for name in ("José Muñoz", "王芳", "Omar Haddad"):
        org.manager.create("leads", name=name)

    drain_routing_queue(timedelta(minutes=1))

    assert {(lead["routingStatus"], lead["ownerId"]) for lead in org.admin.list("leads")} == {
        ("routed", rep.id) for rep in (org.rep, org.colleague, org.south_rep)
    }
