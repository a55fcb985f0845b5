import os
import secrets

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import delete, make_url

from quotaline.application import create_app
from quotaline.companies.models import Company
from quotaline.core.database import get_engine, open_transaction
from quotaline.core.redis import get_redis
from quotaline.core.settings import get_settings
from tests.support.organization import create_organization


@pytest.fixture(scope="session", autouse=True)
def database(pytestconfig, tmp_path_factory):
    """Migrate a database of this process's own, on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    database_name = f"quotaline_test_{secrets.token_hex(4)}"
    os.environ.setdefault("REDIS_URL", "redis://localhost:6379")
    os.environ.update(
        DATABASE_URL=server_url.set(database=database_name).render_as_string(hide_password=False),
        SECRET_KEY=secrets.token_hex(32),
        PUBLIC_URL="http://testserver",
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
    )
    get_settings.cache_clear()
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            command.upgrade(Config(pytestconfig.rootpath / "alembic.ini"), "head")
            yield
        finally:
            get_engine().dispose()
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
            for key in get_redis().scan_iter(f"{get_settings().redis_namespace}*"):
                get_redis().delete(key)


@pytest.fixture(autouse=True)
def delete_companies():
    yield
    with open_transaction() as session:
        session.execute(delete(Company))


@pytest.fixture(scope="session")
def client(database):
    """An API client without a session."""
    with TestClient(create_app(cors_origins=[])) as test_client:
        yield test_client


@pytest.fixture
def org(client):
    return create_organization(client)


@pytest.fixture
def other_org(client):
    return create_organization(client, slug="globex")
