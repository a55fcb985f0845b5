import json
import logging
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.idempotency import StoredResponse
from quotaline.core.logs import create_log_formatter
from quotaline.core.settings import get_settings
from quotaline.sync.models import Manifest
from quotaline.sync.tasks import delete_expired_sync_state


@pytest.fixture
def request_log(caplog):
    caplog.handler.setFormatter(create_log_formatter())
    caplog.set_level(logging.INFO, "quotaline.request")
    return caplog


def test_log_line_carries_the_responses_request_id(org, request_log):
    response = org.rep.get("/me")

    line = json.loads(request_log.text.splitlines()[-1])
    assert (line["request_id"], line["user_id"], line["status"]) == (
        response.headers["X-Request-ID"],
        org.rep.id,
        200,
    )


def test_log_holds_no_token_or_query_string(org, request_log):
    org.rep.get("/customers", query="confidential")

    assert "/customers" in request_log.text
    assert org.rep.token not in request_log.text
    assert "confidential" not in request_log.text


@pytest.mark.parametrize(("app_version", "expected_status"), [("1.9.9", 426), ("1.10.0", 200), ("", 200)])
def test_app_below_the_minimum_version_returns_426(org, monkeypatch, app_version, expected_status):
    monkeypatch.setattr(get_settings(), "min_app_version", "1.10.0")

    assert (
        org.rep.request("GET", "/sync", headers={"X-App-Version": app_version}).status_code == expected_status
    )


@pytest.mark.parametrize(("age_in_days", "expected_counts"), [(29, [1, 1]), (31, [0, 1]), (91, [0, 0])])
def test_manifests_expire_after_30_days_and_keys_after_90(org, age_in_days, expected_counts):
    org.rep.get("/sync")
    org.rep.post("/customers", {"name": "Borealis"}, headers={"Idempotency-Key": "key"})

    with time_machine.travel(get_current_time() + timedelta(days=age_in_days)):
        delete_expired_sync_state()

    with open_transaction() as session:
        counts = [
            session.scalar(select(func.count()).select_from(model)) for model in (Manifest, StoredResponse)
        ]
    assert counts == expected_counts
