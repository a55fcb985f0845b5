import pytest
from click.testing import CliRunner

from quotaline.cli import cli
from tests.support.imports import list_imported

DEALS = "Client,Step,Amount,Close date\nBorealis,Closed Won,500,03/04/2025\n"
MAPPING = "--map Step stage"
ANSWERS = "--format 'Close date' dayFirst --match stage 'Closed Won' Won --unmatched customer create"


@pytest.fixture
def run_import(org, tmp_path):
    path = tmp_path / "deals.csv"
    path.write_text(DEALS)

    def run_command(options, email=org.admin.email):
        return CliRunner().invoke(
            cli, f"import-file opportunities {path} --slug acme --user {email} {options}"
        )

    return run_command


def test_options_answer_every_question(org, run_import):
    run_import(f"{MAPPING} {ANSWERS} --owner {org.rep.email} --territory north/north-a")
    assert list_imported(org.rep, "opportunities", "amount", "closedAt") == [
        ("500.00", "2025-04-03T16:00:00Z")
    ]


def test_dry_run_lists_the_unmatched_values(run_import):
    assert (
        "Unmatched stage 'Closed Won' in 1 rows, perhaps 'Won'" in run_import(f"{MAPPING} --dry-run").output
    )


def test_undecided_import_fails_and_writes_nothing(org, run_import):
    assert (run_import(MAPPING).exit_code, org.admin.list("customers")) == (1, [])


def test_command_applies_the_users_rights(org, run_import):
    assert "only an admin may import opportunities" in run_import(MAPPING, org.manager.email).output
