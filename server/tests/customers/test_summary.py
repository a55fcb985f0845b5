from decimal import Decimal

from tests.support.rows import insert_opportunity


def test_summary_sums_won_and_open_amounts_and_names_other_currencies(org):
    customer = org.rep.create("customers", name="Borealis")
    for stage_name, amount, currency in [
        ("Won", "100.10", "USD"),
        ("Won", "200.20", "USD"),
        ("Proposal", "50", "USD"),
        ("Lost", "999", "USD"),
        ("Won", "70", "EUR"),
    ]:
        insert_opportunity(
            org, org.colleague, customer, stage_name, amount=Decimal(amount), currency=currency
        )

    assert org.rep.get(f"/customers/{customer['id']}/summary").json() == {
        "currency": "USD",
        "wonAmount": "300.30",
        "openAmount": "50.00",
        "excludedCount": 1,
        "excludedCurrencies": ["EUR"],
        "lastContactAt": None,
    }
