from datetime import timedelta

import time_machine
from sqlalchemy import select

from quotaline.auth.models import SignInAttempt, UserSession
from quotaline.auth.tasks import delete_expired_sessions
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def assert_invalid_code(response):
    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_replayed_code_is_refused(flow):
    code = flow.get_app_params()["code"]
    assert flow.redeem(code).status_code == 200
    assert_invalid_code(flow.redeem(code))


def test_wrong_verifier_is_refused(flow):
    assert_invalid_code(flow.redeem(flow.get_app_params()["code"], "w" * 43))


def test_code_expires_after_60_seconds(flow):
    code = flow.get_app_params()["code"]
    with travel_forward(seconds=61):
        assert_invalid_code(flow.redeem(code))


def test_sign_out_ends_only_that_session(flow, org):
    other_token = flow.sign_in().json()["token"]
    assert org.rep.delete("/auth/session").status_code == 204
    assert org.rep.get("/me").status_code == 401
    org.rep.token = other_token
    assert org.rep.get("/me").status_code == 200


def test_altered_token_is_refused(org):
    org.rep.token = f"{org.admin.token.rpartition('.')[0]}.{org.rep.token.rpartition('.')[2]}"
    assert org.rep.get("/me").status_code == 401


def test_session_lasts_30_days_from_its_last_use(org):
    with travel_forward(days=29):
        org.rep.get("/me")
    with travel_forward(days=31):
        assert (org.rep.get("/me").status_code, org.admin.get("/me").status_code) == (200, 401)


def test_clean_up_deletes_only_expired_rows(flow, org):
    flow.start()
    with travel_forward(days=29):
        org.rep.get("/me")
    with travel_forward(days=31):
        delete_expired_sessions()
    with open_transaction() as session:
        assert [str(user_id) for user_id in session.scalars(select(UserSession.user_id))] == [org.rep.id]
        assert session.scalar(select(SignInAttempt)) is None
