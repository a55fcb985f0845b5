"""Rows that an earlier release stored, after `alembic upgrade head`."""

import os
import subprocess
import sys

import psycopg
import pytest
from sqlalchemy import make_url

INSERT_COMPANY = """
    INSERT INTO companies (id, created_at, updated_at, version, name, slug, time_zone, currency, phone_region,
        oidc_issuer, oidc_client_id, encrypted_oidc_client_secret, trusts_issuer_email)
    VALUES (gen_random_uuid(), now(), now(), 1, 'Acme', 'acme', 'UTC', 'USD', 'US', '', '', '', false)"""
INSERT_INTEGRATION = """
    INSERT INTO integrations (id, company_id, created_at, updated_at, version, kind, enabled, config,
        encrypted_secrets, next_poll_at, imap_uid_validity, imap_last_uid, last_status)
    SELECT gen_random_uuid(), id, now(), now(), 1, %s, false, '{}', '{}', now(), 0, 0, %s FROM companies"""


@pytest.fixture
def empty_database_url():
    test_url = make_url(os.environ["DATABASE_URL"])
    database_name = f"{test_url.database}_upgrade"
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        yield test_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture
def upgrade_database(empty_database_url, pytestconfig):
    def run_alembic(revision):
        environment = os.environ | {"DATABASE_URL": empty_database_url}
        arguments = [sys.executable, "-m", "alembic", "upgrade", revision]
        subprocess.run(arguments, cwd=pytestconfig.rootpath, env=environment, check=True)

    return run_alembic


def test_stored_statuses_get_a_text_per_language(empty_database_url, upgrade_database):
    upgrade_database("d8ec6b65001e")
    statuses = [("analytics", None), ("oa", 'Read "News".'), ("office", '{"en":"Done.","es":"Hecho."}')]
    with psycopg.connect(empty_database_url, autocommit=True) as connection:
        connection.execute(INSERT_COMPANY)
        connection.cursor().executemany(INSERT_INTEGRATION, statuses)

        upgrade_database("head")

        assert connection.execute("SELECT kind, last_status FROM integrations ORDER BY kind").fetchall() == [
            ("analytics", None),
            ("oa", {"en": 'Read "News".', "es": 'Read "News".'}),
            ("office", {"en": "Done.", "es": "Hecho."}),
        ]
