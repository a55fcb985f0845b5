from datetime import UTC, datetime
from uuid import UUID

import psycopg
import pytest
from click.testing import CliRunner
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import make_url

from quotaline.commands.reporting import create_reporting_role, drop_reporting_role
from quotaline.core.settings import get_settings
from tests.support.rows import insert_activity, insert_lead, insert_opportunity

# The role in DATABASE_URL needs CREATEROLE.
pytestmark = pytest.mark.real_server


def run_command(command):
    result = CliRunner().invoke(command, ["--slug", "acme"], catch_exceptions=False)
    assert result.exit_code == 0, result.output
    return result.output


@pytest.fixture
def reporting(org):
    """A connection that signed in as the company's reporting role."""
    login = dict(line.split(": ") for line in run_command(create_reporting_role).splitlines())
    url = make_url(get_settings().database_url).set(username=login["User"], password=login["Password"])
    try:
        with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
            yield connection
    finally:
        run_command(drop_reporting_role)


def create_target(org, **fields):
    period = {"periodType": "quarter", "periodStart": "2026-01-01", "amount": "100000"}
    return org.admin.create("targets", **period, **fields)


def populate(org):
    """Give North and South records of their own, and records that cross between them."""
    for owner, other in ((org.rep, org.south_rep), (org.south_rep, org.rep)):
        customer = owner.create("customers", name="Customer")
        insert_opportunity(org, owner, customer)
        crossing_opportunity = insert_opportunity(org, other, customer)
        insert_activity(owner, lead_id=insert_lead(other).id)
        insert_activity(owner, customer_id=UUID(customer["id"]))
        insert_activity(owner, customer_id=UUID(customer["id"]), opportunity_id=crossing_opportunity.id)
    org.admin.create("customers", name="Unassigned", territoryId=org.north_a_id)
    for territory_id in (org.north_id, org.north_a_id, org.south_id):
        create_target(org, territoryId=territory_id)


def count_rows_by_view(reporting):
    views = reporting.execute("SELECT viewname FROM pg_views WHERE schemaname = 'reporting'").fetchall()
    return {name: reporting.execute(f"SELECT count(*) FROM {name}").fetchone()[0] for (name,) in views}


def test_no_view_shows_another_companys_rows(org, reporting, request):
    populate(org)
    row_counts = count_rows_by_view(reporting)

    populate(request.getfixturevalue("other_org"))

    assert all(row_counts.values())
    assert count_rows_by_view(reporting) == row_counts


@pytest.mark.parametrize(
    "statement",
    ["SELECT * FROM public.leads", "DELETE FROM public.reporting_roles", "UPDATE users SET active = false"],
)
def test_role_reads_no_table_and_writes_nothing(reporting, statement):
    reporting.execute("SET default_transaction_read_only = off")

    with pytest.raises(InsufficientPrivilege):
        reporting.execute(statement)


def test_viewer_views_match_the_apis_visibility(org, reporting):
    populate(org)
    collections = {name: name for name in ("customers", "leads", "opportunities", "activities")}

    for viewer in (org.manager, org.admin):
        for view, collection in (collections | {"target_progress": "targets"}).items():
            rows = reporting.execute(
                f"SELECT id::text FROM {view}_by_viewer WHERE viewer_id = %s", [viewer.id]
            )
            expected_ids = [record["id"] for record in viewer.list(collection)]
            assert sorted(row_id for (row_id,) in rows) == sorted(expected_ids), view


def test_target_progress_matches_the_api(org, reporting):
    customer = org.rep.create("customers", name="Borealis")
    wins = [
        (org.rep, 40_000, "USD", datetime(2026, 4, 1, 3, tzinfo=UTC)),  # 31 March in New York
        (org.manager, 1_250, "USD", datetime(2026, 2, 1, tzinfo=UTC)),
        (org.rep, 7, "USD", datetime(2026, 4, 1, 5, tzinfo=UTC)),
        (org.rep, 11, "EUR", datetime(2026, 2, 1, tzinfo=UTC)),
        (org.south_rep, 13, "USD", datetime(2026, 2, 1, tzinfo=UTC)),
    ]
    for owner, amount, currency, closed_at in wins:
        insert_opportunity(org, owner, customer, "Won", amount=amount, currency=currency, closed_at=closed_at)
    targets = [
        create_target(org, territoryId=org.north_id),
        create_target(org, territoryId=org.north_a_id, ownerUserId=org.rep.id),
    ]

    percents = dict(reporting.execute("SELECT id::text, percent::float FROM target_progress").fetchall())

    api_percents = [
        org.admin.get(f"/targets/{target['id']}/progress").json()["percent"] for target in targets
    ]
    assert [percents[target["id"]] for target in targets] == api_percents == [41.3, 40.0]


def test_repeating_the_command_keeps_the_role(reporting):
    assert f"User: {reporting.info.user}\n" in run_command(create_reporting_role)
