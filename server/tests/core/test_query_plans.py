from sqlalchemy import select, text

from quotaline.core.database import open_transaction
from quotaline.core.query_plans import mark_key_lookup
from quotaline.customers.models import Customer


def is_prepared_after_repeats(statement, label):
    with open_transaction() as session:
        for _ in range(10):
            session.execute(statement)
        prepared_statements = session.scalars(text("SELECT statement FROM pg_prepared_statements"))
        return any(label in prepared_statement for prepared_statement in prepared_statements)


def test_repeated_key_lookup_is_prepared(org):
    statement = select(Customer.name.label("by_key")).where(Customer.id == org.rep.id)

    assert is_prepared_after_repeats(mark_key_lookup(statement), "by_key")


def test_repeated_filter_is_planned_for_its_values(org):
    statement = select(Customer.name.label("by_filter")).where(Customer.search_text.contains("borealis"))

    assert not is_prepared_after_repeats(statement, "by_filter")
