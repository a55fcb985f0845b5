from datetime import datetime

import pytest

from tests.support.organization import create_organization
from tests.support.targets import (
    build_rep_share,
    create_split,
    create_target,
    get_progress,
    insert_due_opportunity,
    insert_loss,
    insert_win,
)


def read_opportunity(actor, opportunity):
    return actor.get(f"/opportunities/{opportunity.id}").json()


def test_win_of_40000_in_100000_is_40_percent(org, north_target):
    insert_win(org, org.rep, "40000")

    progress = get_progress(org.manager, north_target)

    assert (progress["actual"], progress["percent"], progress["wonCount"]) == ("40000.00", 40.0, 1)


@pytest.mark.parametrize(
    ("amount", "expected_percent"), [("0", None), ("3", 33.3), ("0.5", 200.0), ("16", 6.3)]
)
def test_percent_has_one_decimal_and_no_upper_limit(org, amount, expected_percent):
    insert_win(org, org.rep, "1")

    assert (
        get_progress(org.manager, create_target(org.manager, org.north_id, amount))["percent"]
        == expected_percent
    )


def test_actual_counts_the_subtrees_members_and_managers_only(org, north_target):
    insert_win(org, org.rep, "1")
    insert_win(org, org.manager, "20")
    insert_win(org, org.south_rep, "300")
    insert_loss(org, org.rep, "Price")

    assert get_progress(org.manager, north_target)["actual"] == "21.00"


@pytest.mark.parametrize(
    ("time_zone", "start", "end"),
    [
        ("Asia/Kolkata", "2026-12-31T18:30Z", "2027-03-31T18:30Z"),
        # The quarter starts in standard time and ends in daylight saving time.
        ("America/Los_Angeles", "2027-01-01T08:00Z", "2027-04-01T07:00Z"),
    ],
)
def test_period_edges_follow_the_company_time_zone(client, time_zone, start, end):
    org = create_organization(client, time_zone=time_zone)
    start_time, end_time = datetime.fromisoformat(start), datetime.fromisoformat(end)
    insert_win(org, org.rep, "1", start_time - datetime.resolution)
    insert_win(org, org.rep, "20", start_time)
    insert_win(org, org.rep, "300", end_time - datetime.resolution)
    insert_win(org, org.rep, "4000", end_time)

    assert get_progress(org.manager, create_target(org.manager, org.north_id))["actual"] == "320.00"


def test_owner_in_two_territories_counts_once_in_each_target(org, north_target):
    insert_win(org, org.rep, "40000")
    rep = org.admin.get(f"/users/{org.rep.id}").json()
    org.admin.update("users", rep, territoryIds=[org.north_id, org.north_a_id, org.south_id])

    assert get_progress(org.admin, north_target)["actual"] == "40000.00"
    assert get_progress(org.admin, create_target(org.admin, org.south_id))["actual"] == "40000.00"


def test_reopening_removes_the_win(org, north_target):
    win = read_opportunity(org.rep, insert_win(org, org.rep, "40000"))

    response = org.manager.update("opportunities", win, stageId=org.stage_ids["Negotiation"])

    assert response.status_code == 200
    assert get_progress(org.manager, north_target)["actual"] == "0.00"


def test_handover_keeps_past_wins_and_moves_the_forecast(org, north_target):
    shares = [build_rep_share(org.rep, "50000"), build_rep_share(org.colleague, "50000")]
    rep_target, colleague_target = create_split(org.manager, north_target, *shares)
    insert_win(org, org.rep, "40000")
    insert_due_opportunity(org, org.rep, "10000", "2027-03-01", probability=50)

    response = org.manager.post(f"/users/{org.rep.id}/handover", {"ownerId": org.colleague.id})
    org.admin.update("users", org.admin.get(f"/users/{org.rep.id}").json(), active=False)

    assert response.status_code == 200
    figures = [get_progress(org.manager, target) for target in (north_target, rep_target, colleague_target)]
    assert [(progress["actual"], progress["forecast"]) for progress in figures] == [
        ("40000.00", "45000.00"),
        ("40000.00", "40000.00"),
        ("0.00", "5000.00"),
    ]


def test_other_currencies_are_left_out_and_counted(org, north_target):
    insert_win(org, org.rep, "40000")
    insert_win(org, org.rep, "9000", currency="EUR")
    insert_due_opportunity(org, org.rep, "5000", "2027-03-01", currency="JPY")

    progress = get_progress(org.manager, north_target)

    assert (progress["actual"], progress["forecast"], progress["excludedCount"]) == (
        "40000.00",
        "40000.00",
        2,
    )


def test_pace_counts_today_as_elapsed(org, north_target):
    progress = get_progress(org.manager, north_target)

    assert (progress["pace"], progress["daysLeft"]) == ("36666.67", 57)


def test_forecast_adds_weighted_amounts_that_are_due_in_the_period(org, north_target):
    insert_win(org, org.rep, "40000")
    insert_due_opportunity(org, org.rep, "10000", "2027-02-02", probability=80)
    insert_due_opportunity(org, org.rep, "1001", "2027-03-31", probability=50)
    insert_due_opportunity(org, org.rep, "70000", "2027-04-01")

    assert get_progress(org.manager, north_target)["forecast"] == "48500.50"


def test_overdue_opportunities_are_reported_apart_from_the_forecast(org, north_target):
    insert_due_opportunity(org, org.rep, "10000", "2027-02-01")

    progress = get_progress(org.manager, north_target)

    assert (progress["forecast"], progress["overdueCount"], progress["overdueAmount"]) == (
        "0.00",
        1,
        "10000.00",
    )


@pytest.fixture
def team_target(org):
    target = create_target(org.manager, org.north_a_id)
    create_split(
        org.manager, target, build_rep_share(org.rep, "60000"), build_rep_share(org.colleague, "40000")
    )
    insert_win(org, org.rep, "27000")
    insert_win(org, org.colleague, "13000")
    return target


def test_progress_has_each_childs_figures(org, team_target):
    children = get_progress(org.manager, team_target)["children"]

    assert {child["ownerUserId"]: child["percent"] for child in children} == {
        org.rep.id: 45.0,
        org.colleague.id: 32.5,
    }


def test_rep_reads_the_territory_total_without_a_colleagues_target(org, team_target):
    progress = get_progress(org.rep, team_target)

    assert progress["actual"] == "40000.00"
    assert [child["ownerUserId"] for child in progress["children"]] == [org.rep.id]


def test_rep_cannot_read_a_colleagues_progress(org, team_target):
    (colleague_target,) = org.manager.list("targets", ownerUserId=org.colleague.id)

    assert org.rep.get(f"/targets/{colleague_target['id']}/progress").status_code == 403
