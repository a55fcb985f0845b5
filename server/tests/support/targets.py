"""Targets and opportunities in the first quarter of 2027."""

from datetime import UTC, date, datetime
from decimal import Decimal

from tests.support.rows import insert_opportunity

# Day 33 of the quarter's 90 in New York.
NOW = datetime(2027, 2, 2, 15, tzinfo=UTC)
QUARTER = {"periodType": "quarter", "periodStart": "2027-01-01"}


def create_target(actor, territory_id, amount="100000", **fields):
    return actor.create("targets", **{**QUARTER, "territoryId": territory_id, "amount": amount, **fields})


def save_split(actor, target, *children):
    return actor.put(
        f"/targets/{target['id']}/children", {"version": target["version"], "children": children}
    )


def create_split(actor, target, *children):
    """Return the saved children."""
    response = save_split(actor, target, *children)
    assert response.status_code == 200, response.text
    return response.json()["children"]


def build_territory_share(territory_id, amount):
    return {"territoryId": territory_id, "amount": amount}


def build_rep_share(rep, amount):
    return {"ownerUserId": rep.id, "amount": amount}


def get_progress(actor, target):
    response = actor.get(f"/targets/{target['id']}/progress")
    assert response.status_code == 200, response.text
    return response.json()


def insert_valued_opportunity(org, owner, amount, stage_name="Proposal", **values):
    customer = owner.create("customers", name="Borealis")
    return insert_opportunity(org, owner, customer, stage_name, amount=Decimal(amount), **values)


def insert_win(org, owner, amount, closed_at=NOW, **values):
    return insert_valued_opportunity(org, owner, amount, "Won", closed_at=closed_at, **values)


def insert_loss(org, owner, lost_reason, closed_at=NOW):
    return insert_valued_opportunity(org, owner, "1000", "Lost", closed_at=closed_at, lost_reason=lost_reason)


def insert_due_opportunity(org, owner, amount, expected_close, probability=50, **values):
    day = date.fromisoformat(expected_close)
    return insert_valued_opportunity(
        org, owner, amount, expected_close=day, probability=probability, **values
    )
