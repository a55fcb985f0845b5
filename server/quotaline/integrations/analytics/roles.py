"""Database roles that read one company through the `reporting` views, and nothing else."""

import secrets
from typing import cast

import psycopg
from psycopg import sql
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.companies.models import Company
from quotaline.core.errors import RuleError
from quotaline.integrations.models import ReportingRole

MAX_CONNECTION_COUNT = 10
STATEMENT_TIMEOUT = "2min"


def get_role_name(company: Company) -> str:
    """Roles are shared by every database of a PostgreSQL cluster, so a slug alone is not unique."""
    return f"quotaline_{company.slug.replace('-', '_')[:30]}_{company.id.hex[:12]}"


def get_driver_connection(session: Session) -> psycopg.Connection:
    return cast(psycopg.Connection, session.connection().connection.driver_connection)


def execute_role_statements(session: Session, templates: list[str], **values: sql.Composable) -> None:
    """PostgreSQL takes no bound parameters in these statements, so psycopg quotes the values."""
    try:
        for template in templates:
            get_driver_connection(session).execute(sql.SQL(template).format(**values))
    except InsufficientPrivilege as error:
        raise RuleError("missing_privilege", "the role in DATABASE_URL needs CREATEROLE") from error


def create_reporting_role(session: Session, company: Company) -> tuple[str, str]:
    """Create the company's role, or give it a new password. Return its name and password."""
    role_name = get_role_name(company)
    password = secrets.token_urlsafe(24)
    connection = get_driver_connection(session)
    # Hashed here, so that the server's statement log cannot hold the password.
    verifier = connection.pgconn.encrypt_password(password.encode(), role_name.encode(), b"scram-sha-256")
    role_exists = connection.execute("SELECT FROM pg_roles WHERE rolname = %s", [role_name]).rowcount > 0
    execute_role_statements(
        session,
        [
            *([] if role_exists else ["CREATE ROLE {role}"]),
            "ALTER ROLE {role} LOGIN CONNECTION LIMIT {connection_count} PASSWORD {verifier}",
            "ALTER ROLE {role} SET search_path = reporting",
            "ALTER ROLE {role} SET default_transaction_read_only = on",
            "ALTER ROLE {role} SET statement_timeout = {statement_timeout}",
            "GRANT USAGE ON SCHEMA reporting TO {role}",
            "GRANT SELECT ON ALL TABLES IN SCHEMA reporting TO {role}",
        ],
        role=sql.Identifier(role_name),
        connection_count=sql.Literal(MAX_CONNECTION_COUNT),
        verifier=sql.Literal(verifier.decode()),
        statement_timeout=sql.Literal(STATEMENT_TIMEOUT),
    )
    session.merge(ReportingRole(role_name=role_name, company_id=company.id))
    return role_name, password


def drop_reporting_role(session: Session, company: Company) -> str:
    role = session.scalar(select(ReportingRole).where(ReportingRole.company_id == company.id))
    if role is None:
        raise RuleError("no_reporting_role", f"company {company.slug} has no reporting role")
    execute_role_statements(
        session,
        [
            "REVOKE ALL ON ALL TABLES IN SCHEMA reporting FROM {role}",
            "REVOKE ALL ON SCHEMA reporting FROM {role}",
            "DROP ROLE {role}",
        ],
        role=sql.Identifier(role.role_name),
    )
    session.delete(role)
    return role.role_name
