import pytest
from click.testing import CliRunner

from quotaline.cli import cli

LOST_VERSION = 2


@pytest.fixture
def customer(org):
    """As restored: at version 1."""
    customer = org.rep.create("customers", name="Borealis")
    assert CliRunner().invoke(cli, "finish-restore").exit_code == 0
    return customer


def send_edit_of_lost_version(org, customer):
    return org.manager.update("customers", customer | {"version": LOST_VERSION}, industry="Transport")


def test_edit_of_a_restored_version_is_applied(org, customer):
    assert org.rep.update("customers", customer, industry="Transport").status_code == 200


def test_edit_of_a_lost_version_conflicts_after_a_new_edit(org, customer):
    org.colleague.update("customers", customer, industry="Food").raise_for_status()

    assert send_edit_of_lost_version(org, customer).json()["code"] == "version_conflict"


def test_edit_of_a_lost_version_conflicts_after_a_bulk_edit(org, customer):
    body = {"entity": "customers", "recordIds": [customer["id"]], "ownerId": org.colleague.id}
    org.manager.post("/reassignments", body).raise_for_status()

    assert send_edit_of_lost_version(org, customer).json()["code"] == "version_conflict"
