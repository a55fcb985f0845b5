from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.support.concurrency import run_concurrently


def test_failed_commit_is_reported_and_saves_nothing(org, monkeypatch):
    def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    with monkeypatch.context() as patch:
        patch.setattr(Session, "commit", fail_commit)
        response = org.rep.post("/customers", {"name": "Borealis"})

    assert response.status_code == 503
    assert org.rep.list("customers") == []


def test_burst_larger_than_the_pool_has_no_failure(org):
    responses = run_concurrently(*[lambda: org.rep.get("/customers")] * 200)

    assert {response.status_code for response in responses} == {200}
