import pytest
from sqlalchemy import event

from quotaline.core.database import get_engine

# For a manager, whose scope costs one query more than an admin's.
MAX_QUERY_COUNT_BY_PATH = {
    "/leads": 3,
    "/customers?query=borealis": 3,
    "/contacts": 3,
    "/opportunities": 3,
    "/opportunities/stage-totals": 4,
    "/activities": 3,
    "/comments": 3,
    # Two more than in a busy company, where the first scan fills the page.
    "/feed": 10,
    "/dashboard": 10,
    "/sync": 17,
}


def count_queries(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        assert send_request().is_success
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def create_one_of_each(actor):
    parent = {"customerId": actor.create("customers", name="Borealis")["id"]}
    actor.create("leads", name="Omar Haddad")
    actor.create("contacts", name="Ines Duarte", **parent)
    actor.create("opportunities", title="Fleet", **parent)
    meeting = actor.create("activities", type="meeting", subject="Review", done=True, **parent)
    actor.create("comments", activityId=meeting["id"], text="Went well")


@pytest.mark.parametrize(("path", "max_query_count"), MAX_QUERY_COUNT_BY_PATH.items())
def test_query_count_does_not_grow_with_the_row_count(org, path, max_query_count):
    create_one_of_each(org.rep)
    initial_query_count = count_queries(lambda: org.manager.get(path))
    create_one_of_each(org.rep)
    create_one_of_each(org.colleague)

    assert count_queries(lambda: org.manager.get(path)) == initial_query_count <= max_query_count


def test_creating_a_lead_takes_few_queries(org):
    headers = {"Idempotency-Key": "key"}

    assert count_queries(lambda: org.rep.post("/leads", {"name": "Omar Haddad"}, headers=headers)) <= 6


def test_handover_query_count_does_not_grow_with_the_row_count(org):
    def count_handover_queries():
        return count_queries(
            lambda: org.manager.post(f"/users/{org.rep.id}/handover", {"ownerId": org.colleague.id})
        )

    create_one_of_each(org.rep)
    initial_query_count = count_handover_queries()
    create_one_of_each(org.rep)
    create_one_of_each(org.rep)

    assert count_handover_queries() == initial_query_count
