import pytest
from click.testing import CliRunner
from sqlalchemy import func, select, update

from quotaline.cli import cli
from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from quotaline.core.encryption import decrypt_text
from quotaline.stages.models import Stage
from quotaline.users.models import Role, User

CREATE_COMMAND = (
    "create-company --name Acme --slug acme --admin-email Alex@Example.com --time-zone Europe/Madrid "
    "--currency EUR --phone-region ES --oidc-issuer https://login.example.com --oidc-client-id quotaline"
)


def run_command(command, secret=None, typed_text=None):
    return CliRunner().invoke(cli, command, env={"OIDC_CLIENT_SECRET": secret}, input=typed_text)


def fetch_value(statement):
    with open_transaction() as session:
        return session.scalar(statement)


def fetch_client_secret():
    return decrypt_text(fetch_value(select(Company.encrypted_oidc_client_secret)))


def bind_users():
    with open_transaction() as session:
        session.execute(update(User).values(oidc_issuer="https://login.example.com", oidc_subject=User.email))


def test_create_company_adds_the_admin_and_the_default_stages():
    run_command(CREATE_COMMAND, "secret")
    admin = fetch_value(select(User))
    assert (admin.email, admin.role) == ("alex@example.com", Role.ADMIN)
    assert fetch_value(select(func.count(Stage.id))) == 5


def test_create_company_prints_the_callback_url():
    assert "http://testserver/auth/callback" in run_command(CREATE_COMMAND, "secret").output


def test_create_company_prompts_for_the_secret_without_echo():
    result = run_command(CREATE_COMMAND, typed_text="typed-value\n")
    assert fetch_client_secret() == "typed-value"
    assert "typed-value" not in result.output


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--slug", "Acme_Inc"),
        ("--admin-email", "alex"),
        ("--time-zone", "Mars/Olympus"),
        ("--currency", "ABC"),
        ("--phone-region", "XX"),
        ("--oidc-issuer", "http://login.example.com"),
    ],
)
def test_create_company_names_an_invalid_option_in_one_line(option, value):
    result = run_command(f"{CREATE_COMMAND} {option} {value}", "secret")
    [line] = result.output.splitlines()
    assert line.startswith(f"Error: {option}: ")
    assert fetch_value(select(Company)) is None


def test_create_company_refuses_a_duplicate_slug(org):
    result = run_command(CREATE_COMMAND, "secret")
    assert (result.exit_code, result.output) == (1, "Error: a company with the slug acme exists\n")


def test_update_company_replaces_the_secret(org):
    run_command("update-company --slug acme", "rotated")
    assert fetch_client_secret() == "rotated"


def test_update_company_keeps_what_it_is_not_given(org):
    run_command("update-company --slug acme --trust-issuer-email")
    run_command("update-company --slug acme --name Renamed")
    company = fetch_value(select(Company))
    assert (company.name, company.trusts_issuer_email) == ("Renamed", True)
    assert fetch_client_secret() == "client-secret"


def test_update_company_unbinds_users_from_the_old_issuer(org):
    bind_users()
    run_command("update-company --slug acme --oidc-issuer https://new.example.com", "secret")
    assert fetch_value(select(func.count(User.oidc_subject))) == 0


def test_update_company_reports_an_unknown_slug():
    assert (
        run_command("update-company --slug initech", "secret").output
        == "Error: no company has the slug initech\n"
    )


def test_grant_admin_promotes_an_existing_user(org):
    run_command(f"grant-admin --slug acme --email {org.rep.email}")
    assert org.rep.get("/me").json()["role"] == "admin"


def test_grant_admin_invites_a_new_email(org):
    run_command("grant-admin --slug acme --email sam@example.com")
    assert fetch_value(select(User.role).where(User.email == "sam@example.com")) == Role.ADMIN


def test_grant_admin_resets_the_identity_and_ends_its_sessions(org):
    bind_users()
    run_command(f"grant-admin --slug acme --email {org.admin.email} --reset-identity")
    assert fetch_value(select(User.oidc_subject).where(User.email == org.admin.email)) is None
    assert org.admin.get("/me").status_code == 401
