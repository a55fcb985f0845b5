import pytest


def get_history(actor, entity, record):
    return actor.list("history", entity=entity, recordId=record["id"])


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


def test_edit_records_the_actor_and_both_values(org, customer):
    org.colleague.update("customers", customer, name="Aurora", industry="")

    (entry,) = get_history(org.rep, "customers", customer)

    assert entry["actorId"] == org.colleague.id
    assert entry["changes"] == [{"field": "name", "oldValue": "Borealis", "newValue": "Aurora"}]


def test_amounts_are_recorded_as_decimal_strings(org, customer):
    opportunity = org.rep.create("opportunities", customerId=customer["id"], title="Fleet", amount="100")
    org.rep.update("opportunities", opportunity, amount="250.50")

    (entry,) = get_history(org.rep, "opportunities", opportunity)

    assert entry["changes"] == [{"field": "amount", "oldValue": "100.00", "newValue": "250.50"}]


def test_lead_reassignment_is_recorded(org):
    lead = org.rep.create("leads", name="Omar Haddad")
    org.manager.update("leads", lead, ownerId=org.colleague.id)

    (entry,) = get_history(org.manager, "leads", lead)

    assert entry["changes"] == [{"field": "ownerId", "oldValue": org.rep.id, "newValue": org.colleague.id}]


def test_target_amount_is_recorded(org):
    period = {"periodType": "quarter", "periodStart": "2027-01-01"}
    target = org.manager.create("targets", territoryId=org.north_id, amount="100000", **period)
    org.manager.update("targets", target, amount="120000")

    assert get_history(org.manager, "targets", target)[0]["changes"][0]["newValue"] == "120000.00"


def test_refused_edit_records_nothing(org, customer):
    org.rep.update("customers", customer | {"version": 5}, name="Aurora")

    assert get_history(org.rep, "customers", customer) == []


def test_history_of_an_unreadable_record_returns_403(org, customer):
    assert org.south_rep.get("/history", entity="customers", recordId=customer["id"]).status_code == 403


def test_own_record_with_the_same_id_reveals_no_other_history(org, customer):
    org.rep.update("customers", customer, name="Aurora")

    lead = org.south_rep.create("leads", id=customer["id"], name="Omar Haddad")

    assert get_history(org.south_rep, "leads", lead) == []
