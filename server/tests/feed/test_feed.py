from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from quotaline.activities.models import ActivityType
from quotaline.opportunities.models import StageChange
from quotaline.stages.models import StageKind
from tests.support.rows import insert_activity, insert_opportunity, insert_owned_row

START = datetime(2025, 3, 1, tzinfo=UTC)


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


def insert_completed_activity(owner, minute=0, **values):
    activity = insert_activity(owner, done=True, completed_at=START + timedelta(minutes=minute), **values)
    return str(activity.id)


def insert_stage_change(org, customer, minute=0):
    opportunity = insert_opportunity(org, org.rep, customer)
    values = {
        "opportunity_id": opportunity.id,
        "opportunity_title": opportunity.title,
        "customer_id": opportunity.customer_id,
        "customer_name": opportunity.customer_name,
        "from_stage_id": opportunity.stage_id,
        "from_stage_name": "Discovery",
        "to_stage_id": UUID(org.stage_ids["Proposal"]),
        "to_stage_name": "Proposal",
        "to_stage_kind": StageKind.OPEN,
        "currency": "USD",
        "occurred_at": START + timedelta(minutes=minute),
    }
    return str(insert_owned_row(StageChange, org.rep, values).id)


def list_feed_ids(actor, **params):
    return [item["id"] for item in actor.list("feed", **params)]


def test_activities_and_stage_changes_are_merged_newest_first(org, customer):
    oldest_id = insert_completed_activity(org.rep, minute=1)
    newest_id = insert_completed_activity(org.colleague, minute=3)
    stage_change_id = insert_stage_change(org, customer, minute=2)

    assert list_feed_ids(org.manager) == [newest_id, stage_change_id, oldest_id]


def test_planned_activity_is_left_out(org):
    insert_activity(org.rep)

    assert list_feed_ids(org.rep) == []


def test_rep_sees_a_colleagues_work_only_on_a_readable_record(org, customer):
    shared_id = insert_completed_activity(org.rep, customer_id=UUID(customer["id"]))
    insert_completed_activity(org.rep)

    assert list_feed_ids(org.colleague) == [shared_id]


def test_other_territory_and_other_company_see_nothing(org, other_org, customer):
    insert_completed_activity(org.rep, customer_id=UUID(customer["id"]))
    insert_stage_change(org, customer)

    assert (list_feed_ids(org.south_rep), list_feed_ids(other_org.admin)) == ([], [])


@pytest.mark.parametrize("feed_filter", ["visits", "stages"])
def test_filter_selects_only_its_entries(org, customer, feed_filter):
    insert_completed_activity(org.rep)
    ids_by_filter = {
        "visits": insert_completed_activity(org.rep, type=ActivityType.VISIT),
        "stages": insert_stage_change(org, customer),
    }

    assert list_feed_ids(org.manager, filter=feed_filter) == [ids_by_filter[feed_filter]]


def test_owner_filter_selects_only_that_users_entries(org, customer):
    call_id = insert_completed_activity(org.colleague)
    insert_completed_activity(org.rep)
    insert_stage_change(org, customer)

    assert list_feed_ids(org.manager, ownerId=org.colleague.id) == [call_id]


def test_mentions_filter_lists_each_activity_once_by_its_latest_mention(org):
    planned_id = str(insert_activity(org.rep).id)
    completed_id = insert_completed_activity(org.rep)
    insert_completed_activity(org.rep)
    for activity_id in (planned_id, completed_id, planned_id):
        org.manager.create("comments", activityId=activity_id, text="Look", mentions=[org.rep.id])

    assert list_feed_ids(org.rep, filter="mentions") == [planned_id, completed_id]


def test_mention_grants_no_access(org, customer):
    activity_id = insert_completed_activity(org.rep, customer_id=UUID(customer["id"]))
    org.rep.create("comments", activityId=activity_id, text="Look", mentions=[org.colleague.id])

    org.admin.update("customers", customer, territoryId=org.south_id)

    assert list_feed_ids(org.colleague, filter="mentions") == []


def test_pages_hold_each_item_once_when_times_are_equal(org, customer):
    expected_ids = [insert_completed_activity(org.rep) for _ in range(4)]
    expected_ids += [insert_stage_change(org, customer) for _ in range(3)]

    page = org.rep.get("/feed", limit=2).json()
    items = page["items"]
    while page["nextCursor"]:
        page = org.rep.get("/feed", limit=2, cursor=page["nextCursor"]).json()
        items += page["items"]

    assert [item["id"] for item in items] == sorted(expected_ids, reverse=True)


def test_item_holds_the_comment_count_and_the_latest_two_comments(org):
    activity_id = insert_completed_activity(org.rep)
    for text in ("First", "Second", "Third"):
        org.manager.create("comments", activityId=activity_id, text=text)

    [item] = org.rep.list("feed")

    assert [comment["text"] for comment in item["latestComments"]] == ["Second", "Third"]
    assert item["commentCount"] == 3


def test_item_holds_its_opportunity_only_for_a_reader_of_it(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer, amount=Decimal(48_000))
    insert_completed_activity(
        org.south_rep, customer_id=opportunity.customer_id, opportunity_id=opportunity.id
    )

    assert org.rep.list("feed")[0]["opportunity"]["title"] == "Fleet tracking"
    assert org.south_rep.list("feed")[0]["opportunity"] is None


def test_malformed_cursor_returns_422(org):
    assert org.rep.get("/feed", cursor="not a cursor").json()["fieldErrors"] == {"cursor": "invalid"}


@pytest.mark.parametrize("scanned_row_count", [1, 4, 100])
def test_page_does_not_depend_on_the_scan_bound(org, monkeypatch, scanned_row_count):
    monkeypatch.setattr("quotaline.feed.entries.MAX_SCANNED_ROW_COUNT", scanned_row_count)
    own_ids = [insert_completed_activity(org.rep, minute) for minute in (10, 8, 6, 4, 2)]
    for minute in (9, 7):
        insert_completed_activity(org.south_rep, minute)

    page = org.rep.get("/feed", limit=2).json()

    assert [item["id"] for item in page["items"]] == own_ids[:2]
    assert list_feed_ids(org.rep, limit=2, cursor=page["nextCursor"]) == own_ids[2:4]
