from datetime import timedelta
from uuid import UUID

import pytest

from quotaline.activities.models import ActivityType
from quotaline.comments.models import Comment
from tests.support.organization import insert_rows
from tests.support.rows import insert_activity
from tests.support.targets import (
    NOW,
    build_rep_share,
    build_territory_share,
    create_split,
    create_target,
    get_progress,
    insert_due_opportunity,
    insert_loss,
    insert_valued_opportunity,
    insert_win,
)


def get_dashboard(actor, **params):
    response = actor.get("/dashboard", **params)
    assert response.status_code == 200, response.text
    return response.json()


def insert_visit(owner, subject, age_days=1, comment_author=None):
    completed_at = NOW - timedelta(days=age_days)
    visit = insert_activity(
        owner, type=ActivityType.VISIT, subject=subject, done=True, completed_at=completed_at
    )
    if comment_author:
        author_id = UUID(comment_author.id)
        insert_rows(
            Comment(company_id=visit.company_id, activity_id=visit.id, author_id=author_id, text="Good")
        )


def test_default_scope_depends_on_the_role(org, other_org):
    insert_win(org, org.rep, "1")
    insert_win(org, org.colleague, "20")
    insert_win(org, org.south_rep, "300")
    insert_win(other_org, other_org.rep, "4000")

    actuals = [get_dashboard(actor)["totals"]["actual"] for actor in (org.rep, org.manager, org.admin)]

    assert actuals == ["1.00", "21.00", "321.00"]


def test_territory_narrows_the_scope(org):
    insert_win(org, org.rep, "1")
    insert_win(org, org.south_rep, "300")

    assert get_dashboard(org.admin, territoryId=org.south_id)["totals"]["actual"] == "300.00"


def test_scope_outside_the_callers_reach_returns_403(org):
    responses = [
        org.manager.get("/dashboard", territoryId=org.south_id),
        org.manager.get("/dashboard", ownerId=org.south_rep.id),
        org.rep.get("/dashboard", territoryId=org.north_a_id),
        org.rep.get("/dashboard", ownerId=org.colleague.id),
    ]

    assert [response.status_code for response in responses] == [403] * 4


def test_territory_totals_equal_its_targets_progress(org, north_target):
    insert_win(org, org.rep, "40000")
    insert_due_opportunity(org, org.rep, "1001.01", "2027-03-01", probability=33)
    insert_due_opportunity(org, org.colleague, "500", "2027-01-20")
    insert_due_opportunity(org, org.rep, "700", "2027-04-01")
    insert_due_opportunity(org, org.rep, "900", "2027-03-01", currency="EUR")

    totals = get_dashboard(org.manager, territoryId=org.north_id)["totals"]

    assert totals.items() <= get_progress(org.manager, north_target).items()


def test_company_amount_sums_the_topmost_targets(org, north_target):
    create_split(org.manager, north_target, build_territory_share(org.north_a_id, "60000"))
    create_target(org.manager, org.north_a_id, "7000", ownerUserId=org.rep.id)
    create_target(org.admin, org.south_id, "500", ownerUserId=org.south_rep.id)

    assert get_dashboard(org.admin)["totals"]["amount"] == "100500.00"


def test_company_amount_leaves_out_a_target_in_another_currency(org, north_target):
    create_target(org.admin, org.south_id, currency="EUR")

    assert get_dashboard(org.admin)["totals"]["amount"] == "100000.00"


def test_reps_are_ordered_by_attainment_and_those_without_a_target_come_last(org, north_target):
    create_split(
        org.manager, north_target, build_rep_share(org.rep, "80000"), build_rep_share(org.colleague, "20000")
    )
    insert_win(org, org.rep, "20000")
    insert_win(org, org.colleague, "10000")
    insert_win(org, org.south_rep, "90000")

    rows = [(row["userId"], row["percent"]) for row in get_dashboard(org.admin)["reps"]]

    assert rows == [(org.colleague.id, 50.0), (org.rep.id, 25.0), (org.south_rep.id, None)]


def test_pipeline_lists_every_open_stage_in_the_company_currency(org):
    insert_valued_opportunity(org, org.rep, "100")
    insert_valued_opportunity(org, org.colleague, "20.50")
    insert_valued_opportunity(org, org.rep, "3000", currency="EUR")
    insert_win(org, org.rep, "40000")

    pipeline = get_dashboard(org.manager)["pipeline"]

    assert [(row["amount"], row["opportunityCount"], row["excludedCount"]) for row in pipeline] == [
        ("0.00", 0, 0),
        ("120.50", 3, 1),
        ("0.00", 0, 0),
    ]


def test_win_rate_groups_lost_reasons_regardless_of_case(org):
    insert_win(org, org.rep, "1")
    for reason in ("Price", "price", "Timing", "Competitor", "Zoning"):
        insert_loss(org, org.rep, reason)
    insert_loss(org, org.rep, "Timing", NOW - timedelta(days=90))

    win_rate = get_dashboard(org.manager)["winRate"]

    assert (win_rate["wonCount"], win_rate["lostCount"], win_rate["percent"]) == (1, 5, 16.7)
    assert [tuple(row.values()) for row in win_rate["topLostReasons"]] == [
        ("Price", 2),
        ("Competitor", 1),
        ("Timing", 1),
    ]


def test_coaching_has_recent_team_visits_without_a_managers_comment(org):
    insert_visit(org.rep, "Uncommented")
    insert_visit(org.rep, "Commented by a rep", comment_author=org.colleague)
    insert_visit(org.rep, "Coached", comment_author=org.manager)
    insert_visit(org.rep, "Old", age_days=15)
    insert_visit(org.manager, "Own")
    insert_visit(org.south_rep, "Other team")

    visits = org.manager.list("dashboard/uncommented-visits")

    assert {visit["subject"] for visit in visits} == {"Uncommented", "Commented by a rep"}
    assert get_dashboard(org.manager)["coaching"]["uncommentedVisitCount"] == 2


def test_coaching_has_the_teams_at_risk_customers(org):
    customer = org.rep.create("customers", name="Borealis", lifecycle="at_risk")
    org.rep.create("customers", name="Cobalt", lifecycle="active")
    org.south_rep.create("customers", name="Everest", lifecycle="at_risk")

    assert org.manager.list("dashboard/at-risk-customers") == [customer]
    assert get_dashboard(org.manager)["coaching"]["atRiskCustomerCount"] == 1


def test_coaching_counts_opportunities_past_their_stages_stale_limit(org):
    insert_valued_opportunity(org, org.rep, "1", last_activity_at=NOW - timedelta(days=15))
    insert_valued_opportunity(org, org.rep, "1", last_activity_at=NOW - timedelta(days=14))

    assert get_dashboard(org.manager)["coaching"]["staleOpportunityCount"] == 1


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({"figure": "won"}, {"1.00"}),
        ({"figure": "allWon"}, {"1.00", "2.00"}),
        ({"figure": "excluded"}, {"2.00"}),
        ({"figure": "forecast"}, {"3.00"}),
        ({"figure": "overdue"}, {"4.00"}),
        ({"figure": "stale"}, {"5.00"}),
        ({"figure": "open"}, {"3.00", "4.00", "5.00"}),
        ({"figure": "lost", "lostReason": "PRICE"}, {"1000.00"}),
        ({"figure": "lost", "lostReason": "Timing"}, set()),
    ],
)
def test_each_figure_lists_its_opportunities(org, params, expected_amounts):
    insert_win(org, org.rep, "1")
    insert_win(org, org.rep, "2", currency="EUR")
    insert_due_opportunity(org, org.rep, "3", "2027-03-01")
    insert_due_opportunity(org, org.rep, "4", "2027-01-20")
    insert_valued_opportunity(org, org.rep, "5", last_activity_at=NOW - timedelta(days=15))
    insert_loss(org, org.rep, "Price")
    insert_win(org, org.south_rep, "6")

    assert {
        row["amount"] for row in org.manager.list("dashboard/opportunities", **params)
    } == expected_amounts


def test_rep_lists_only_the_readable_wins_behind_a_territory_total(org):
    insert_win(org, org.rep, "1")
    insert_win(org, org.manager, "2")
    org.admin.update(
        "territories", org.admin.get(f"/territories/{org.north_a_id}").json(), managerId=org.manager.id
    )

    wins = org.rep.list("dashboard/opportunities", figure="won", territoryId=org.north_a_id)

    assert [win["amount"] for win in wins] == ["1.00"]
