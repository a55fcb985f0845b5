import socket

import pytest
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import create_engine

from quotaline.health import service


@pytest.fixture
def closed_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def test_health_reports_ok(client):
    assert client.get("/health").json() == {
        "status": "ok",
        "database": "ok",
        "migrations": "ok",
        "redis": "ok",
    }


def test_health_is_degraded_without_redis(client, monkeypatch, closed_port):
    redis = Redis("127.0.0.1", closed_port, retry=Retry(NoBackoff(), 0))
    monkeypatch.setattr(service, "get_redis", lambda: redis)
    response = client.get("/health")
    assert (response.status_code, response.json()["status"]) == (200, "degraded")


def test_health_returns_503_without_the_database(client, monkeypatch, closed_port):
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{closed_port}/quotaline")
    monkeypatch.setattr(service, "get_engine", lambda: engine)
    response = client.get("/health")
    assert (response.status_code, response.json()["database"]) == (503, "unavailable")


def test_health_returns_503_with_a_pending_migration(client, monkeypatch):
    revisions = ["unapplied", *service.load_revisions()]
    monkeypatch.setattr(service, "load_revisions", lambda: revisions)
    response = client.get("/health")
    assert (response.status_code, response.json()["migrations"]) == (503, "pending")
