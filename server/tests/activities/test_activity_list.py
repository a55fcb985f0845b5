import pytest


@pytest.fixture(autouse=True)
def agenda(org, customer):
    for subject, fields in {
        "Undated": {"type": "task"},
        "Later": {"type": "visit", "dueAt": "2026-03-03T00:00:00Z", "customerId": customer["id"]},
        "Sooner": {"type": "call", "dueAt": "2026-03-02T00:00:00Z"},
        "Done first": {"type": "email", "done": True},
        "Done last": {"type": "meeting", "done": True},
    }.items():
        org.rep.create("activities", subject=subject, **fields)


@pytest.mark.parametrize(
    ("params", "expected_subjects"),
    [
        ({"done": False, "sort": "dueAt"}, ["Sooner", "Later", "Undated"]),
        ({"sort": "-completedAt"}, ["Done last", "Done first"]),
        ({"dueFrom": "2026-03-02T00:00:00Z", "dueBefore": "2026-03-03T00:00:00Z"}, ["Sooner"]),
        ({"done": False, "sort": "dueAt", "dueFrom": "2026-03-03T00:00:00Z"}, ["Later", "Undated"]),
        ({"done": False, "hasDueAt": False}, ["Undated"]),
        ({"completedFrom": "2026-01-01T00:00:00Z", "type": ["email", "call"]}, ["Done first"]),
        ({"query": "boréalis"}, ["Later"]),
    ],
)
def test_pages_hold_the_filtered_activities_in_order(org, params, expected_subjects):
    page = org.rep.get("/activities", **params, limit=1).json()
    items = page["items"]
    while page["nextCursor"]:
        page = org.rep.get("/activities", **params, limit=1, cursor=page["nextCursor"]).json()
        items += page["items"]

    assert [item["subject"] for item in items] == expected_subjects
