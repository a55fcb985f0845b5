"""Prepares the database of a local stack, and creates its companies without a Python start-up for each.

Usage: provisioner.py PORT [--temporary]. Runs until standard input closes, which also happens when the
parent process is killed. With --temporary it then drops the database and its Redis keys.
"""

import json
import os
import signal
import sys
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import RedisError
from sqlalchemy import select

from quotaline.companies import creation
from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from quotaline.core.redis import get_redis
from quotaline.core.settings import get_settings

DATABASE_NAME = str(get_settings().sqlalchemy_url.database)
PROVIDER_FIELDS = {
    "oidcIssuer": os.environ["OIDC_ISSUER"],
    "oidcClientId": os.environ["OIDC_CLIENT_ID"],
    "oidcClientSecret": os.environ["OIDC_CLIENT_SECRET"],
}


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(get_settings().database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def build_statement(template: str) -> sql.Composed:
    return sql.SQL(template).format(sql.Identifier(DATABASE_NAME))


def create_database(is_temporary: bool) -> None:
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [DATABASE_NAME]).fetchone():
            connection.execute(build_statement("CREATE DATABASE {}"))
        if is_temporary:
            connection.execute(build_statement("ALTER DATABASE {} SET synchronous_commit = off"))


def drop_database() -> None:
    with connect_to_server() as connection:
        connection.execute(build_statement("DROP DATABASE {} WITH (FORCE)"))
    for key in get_redis().scan_iter(f"{get_settings().redis_namespace}*"):
        get_redis().delete(key)


def save_company(values: creation.CompanyCreate) -> bool:
    """Create the company, or point an existing one at the current provider. Return whether it is new."""
    with open_transaction() as session:
        if session.scalar(select(Company.id).where(Company.slug == values.slug)) is None:
            creation.create_company(session, values)
            return True
        provider = values.model_dump(include={"slug", "oidc_issuer", "oidc_client_id", "oidc_client_secret"})
        creation.reconfigure_company(session, creation.CompanyReconfiguration.model_validate(provider))
        return False


class CompanyHandler(BaseHTTPRequestHandler):
    def do_PUT(self) -> None:
        fields = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        try:
            is_new = save_company(creation.CompanyCreate.model_validate({**fields, **PROVIDER_FIELDS}))
            status_code, message = 201 if is_new else 200, ""
        except ValueError as error:
            status_code, message = 422, str(error)
        self.send_response_only(status_code)
        self.end_headers()
        self.wfile.write(message.encode())


def main() -> None:
    is_temporary = "--temporary" in sys.argv
    # The parent's signals also reach this process, which must outlive them to clean up.
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.SIG_IGN)
    try:
        get_redis().ping()
        create_database(is_temporary)
    except RedisError as error:
        sys.exit(f"Redis is unavailable; start it or set REDIS_URL ({error})")
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unavailable; start it or set DATABASE_URL ({str(error).splitlines()[0]})")
    try:
        command.upgrade(Config("alembic.ini"), "head")
        server = ThreadingHTTPServer(("127.0.0.1", int(sys.argv[1])), CompanyHandler)
        Thread(target=server.serve_forever, daemon=True).start()
        sys.stdin.read()
    finally:
        if is_temporary:
            drop_database()


if __name__ == "__main__":
    main()
