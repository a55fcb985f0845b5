import os

import click

from quotaline.auth.provider import get_callback_url
from quotaline.companies import creation
from quotaline.core.database import open_transaction

CLIENT_SECRET_VARIABLE = "OIDC_CLIENT_SECRET"

slug_option = click.option("--slug", required=True, help="The company's short name at sign-in, such as acme.")
trust_option = click.option(
    "--trust-issuer-email/--no-trust-issuer-email",
    "trusts_issuer_email",
    default=None,
    help="Accept the provider's email claim without email_verified. Off by default.",
)


def read_client_secret() -> str:
    """Not an option, because arguments are visible in the process list and the shell's history."""
    return os.environ.get(CLIENT_SECRET_VARIABLE) or click.prompt("OpenID client secret", hide_input=True)


@click.command()
@click.option("--name", required=True)
@slug_option
@click.option("--admin-email", required=True, help="The first admin's address at the provider.")
@click.option("--admin-name")
@click.option("--time-zone", required=True, help="An IANA name, such as America/New_York.")
@click.option("--currency", required=True, help="An ISO 4217 code, such as USD.")
@click.option("--phone-region", required=True, help="The country of local phone numbers, such as US.")
@click.option("--oidc-issuer", required=True, help="Exactly the provider's `issuer` value.")
@click.option("--oidc-client-id", required=True)
@trust_option
def create_company(**options: str | bool | None) -> None:
    """Add a company. Reads OIDC_CLIENT_SECRET, or prompts for it."""
    given_options = {name: value for name, value in options.items() if value is not None}
    values = creation.CompanyCreate.model_validate(
        {**given_options, "oidc_client_secret": read_client_secret()}
    )
    with open_transaction() as session:
        creation.create_company(session, values)
    click.echo(f"Created {values.name} ({values.slug}) with the admin {values.admin_email}.")
    click.echo(f"Register this callback URL at the provider: {get_callback_url()}")


@click.command()
@slug_option
@click.option("--name")
@click.option("--oidc-issuer", help="Users bind to a new issuer by email at their next sign-in.")
@click.option("--oidc-client-id")
@click.option("--new-secret", is_flag=True, help="Prompt for the client secret.")
@trust_option
def update_company(new_secret: bool, **options: str | bool | None) -> None:
    """Change a company's name or provider. OIDC_CLIENT_SECRET, when set, replaces the secret."""
    if (
        new_secret
        or CLIENT_SECRET_VARIABLE in os.environ
        or options["oidc_issuer"]
        or options["oidc_client_id"]
    ):
        options["oidc_client_secret"] = read_client_secret()
    if all(value is None for name, value in options.items() if name != "slug"):
        raise click.ClickException(f"nothing to change; pass an option or set {CLIENT_SECRET_VARIABLE}")
    values = creation.CompanyReconfiguration.model_validate(options)
    with open_transaction() as session:
        company = creation.reconfigure_company(session, values)
    click.echo(f"Updated {company.name} ({company.slug}).")


@click.command()
@slug_option
@click.option("--email", required=True)
@click.option("--name")
@click.option("--reset-identity", is_flag=True, help="Let a new account at the provider claim this email.")
def grant_admin(**options: str | bool | None) -> None:
    """Make an email address an active admin, and add the user if needed."""
    grant = creation.AdminGrant.model_validate(options)
    with open_transaction() as session:
        creation.grant_admin(session, grant)
    click.echo(f"{grant.email} is an admin of {grant.slug}.")
