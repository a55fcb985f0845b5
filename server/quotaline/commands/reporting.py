"""The operator's commands. A company's admin cannot create a database role through the API."""

import click

from quotaline.commands.companies import slug_option
from quotaline.companies.creation import lock_company
from quotaline.core.database import open_transaction
from quotaline.integrations.analytics import roles


@click.command()
@slug_option
def create_reporting_role(slug: str) -> None:
    """Create a company's read-only database role, or replace its password."""
    with open_transaction() as session:
        role_name, password = roles.create_reporting_role(session, lock_company(session, slug))
    click.echo(f"User: {role_name}\nPassword: {password}\nSchema: reporting")


@click.command()
@slug_option
def drop_reporting_role(slug: str) -> None:
    """Remove a company's read-only database role."""
    with open_transaction() as session:
        role_name = roles.drop_reporting_role(session, lock_company(session, slug))
    click.echo(f"Dropped {role_name}.")
