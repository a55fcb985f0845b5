from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest


def list_titles(actor, **params):
    return sorted(opportunity["title"] for opportunity in actor.list("opportunities", **params))


def get_stage_total(actor, stage_id, **params):
    totals = actor.get("/opportunities/stage-totals", **params).json()["stages"]
    [total] = [total for total in totals if total["stageId"] == stage_id]
    return total["count"], total["amount"], total["otherCurrencyCount"]


def format_days_ago(day_count):
    return (datetime.now(ZoneInfo("America/New_York")) - timedelta(day_count)).isoformat()


def test_list_hides_opportunities_outside_the_scope(org, create_opportunity):
    create_opportunity()

    assert list_titles(org.south_rep) == []


def test_owner_filter(org, create_opportunity):
    create_opportunity(title="Own")
    create_opportunity(title="Other", ownerId=org.colleague.id)

    assert list_titles(org.manager, ownerId=org.rep.id) == ["Own"]


def test_territory_filter_follows_the_customer(org, create_opportunity):
    create_opportunity(title="North")
    create_opportunity(title="South", customerId=org.south_rep.create("customers", name="Cobalt")["id"])

    assert list_titles(org.admin, territoryId=org.south_id) == ["South"]


def test_open_filter(org, create_opportunity):
    create_opportunity(title="Open")
    create_opportunity("Won", title="Won")

    assert list_titles(org.rep, isOpen=True) == ["Open"]


def test_stale_filter_uses_each_stages_limit(org, create_opportunity):
    org.admin.update("stages", {"id": org.stage_ids["Proposal"], "version": 1}, staleDays=30)
    create_opportunity(title="At the limit", occurredAt=format_days_ago(14))
    create_opportunity(title="Stale", occurredAt=format_days_ago(15))
    create_opportunity("Proposal", title="Longer limit", occurredAt=format_days_ago(15))
    create_opportunity("Won", title="Closed", occurredAt=format_days_ago(60))

    assert list_titles(org.rep, isStale=True) == ["Stale"]


def test_close_date_filter_compares_the_actual_date_once_closed(org, create_opportunity):
    create_opportunity(title="Expected", expectedClose="2024-03-31")
    create_opportunity(title="Later", expectedClose="2024-04-01")
    create_opportunity("Won", title="Won on 31 March", occurredAt="2024-04-01T03:59:00Z")
    create_opportunity("Won", title="Won late", occurredAt="2024-04-01T04:00:00Z", expectedClose="2024-03-15")

    titles = list_titles(org.rep, closeDateFrom="2024-03-01", closeDateTo="2024-03-31")

    assert titles == ["Expected", "Won on 31 March"]


def test_search_matches_the_customer_name(org, create_opportunity):
    create_opportunity()

    assert list_titles(org.rep, query="boréalis") == ["Fleet tracking"]


@pytest.mark.parametrize("sort", ["-stageEnteredAt", "expectedClose", "-amount"])
def test_paging_returns_each_record_once(org, create_opportunity, sort):
    values = [{}, {}, {"amount": None, "expectedClose": None}, {"amount": None, "expectedClose": None}]
    expected_ids = [create_opportunity(**fields)["id"] for fields in values]

    listed_ids, cursor = [], {}
    for _ in expected_ids:
        page = org.rep.get("/opportunities", sort=sort, limit=1, **cursor).json()
        listed_ids.append(page["items"][0]["id"])
        cursor = {"cursor": page["nextCursor"]}

    assert (sorted(listed_ids), page["nextCursor"]) == (sorted(expected_ids), None)


def test_totals_leave_out_and_count_other_currencies(org, create_opportunity):
    for fields in [{"amount": "0.10"}, {"amount": "0.20"}, {"amount": None}, {"currency": "EUR"}]:
        create_opportunity(**fields)

    assert get_stage_total(org.rep, org.stage_ids["Discovery"]) == (4, "0.30", 1)


def test_totals_apply_the_list_filters(org, create_opportunity):
    create_opportunity(amount="100")
    create_opportunity(amount="5", ownerId=org.colleague.id)

    assert get_stage_total(org.manager, org.stage_ids["Discovery"], ownerId=org.rep.id) == (1, "100.00", 0)


def test_totals_hide_opportunities_outside_the_scope(org, create_opportunity):
    create_opportunity()

    assert get_stage_total(org.south_rep, org.stage_ids["Discovery"]) == (0, "0.00", 0)
