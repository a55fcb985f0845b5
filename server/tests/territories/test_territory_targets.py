from datetime import date
from uuid import UUID

from sqlalchemy import select

from quotaline.core.clock import get_current_date
from quotaline.core.database import open_transaction
from quotaline.targets.models import PeriodType, Target
from tests.support.organization import insert_rows

CURRENT_YEAR = get_current_date("America/New_York").year


def insert_split(org, year=CURRENT_YEAR):
    """Insert North's target, split to North-A, split to the rep. Return the three ids."""
    target_ids = [None]
    for territory_id, owner_id in [
        (org.north_id, None),
        (org.north_a_id, None),
        (org.north_a_id, org.rep.id),
    ]:
        target = Target(
            company_id=UUID(org.company_id),
            territory_id=UUID(territory_id),
            owner_user_id=owner_id and UUID(owner_id),
            parent_target_id=target_ids[-1],
            period_type=PeriodType.YEAR,
            period_start=date(year, 1, 1),
            amount=1000,
            currency="USD",
        )
        target_ids.append(insert_rows(target).id)
    return target_ids[1:]


def load_targets():
    with open_transaction() as session:
        return {target.id: target for target in session.scalars(select(Target))}


def move_north_a(org, parent_id):
    org.admin.patch(f"/territories/{org.north_a_id}", {"version": 1, "parentId": parent_id})


def test_deleting_a_territory_deletes_only_its_targets(org):
    north_target_id, *_ = insert_split(org)

    org.admin.delete(f"/territories/{org.north_a_id}", version=1)

    assert list(load_targets()) == [north_target_id]


def test_moved_territory_leaves_its_former_parents_split_and_keeps_its_own(org):
    _, north_a_target_id, rep_target_id = insert_split(org)

    move_north_a(org, org.south_id)

    targets = load_targets()
    assert targets[north_a_target_id].parent_target_id is None
    assert targets[rep_target_id].parent_target_id == north_a_target_id


def test_move_keeps_the_split_of_a_finished_period(org):
    north_target_id, north_a_target_id, _ = insert_split(org, CURRENT_YEAR - 1)

    move_north_a(org, org.south_id)

    assert load_targets()[north_a_target_id].parent_target_id == north_target_id


def test_deleting_a_former_parent_keeps_the_moved_territorys_targets(org):
    _, north_a_target_id, rep_target_id = insert_split(org, CURRENT_YEAR - 1)
    move_north_a(org, None)

    org.admin.delete(f"/territories/{org.north_id}", version=1)

    assert load_targets().keys() == {north_a_target_id, rep_target_id}


def test_target_follows_a_moved_rep(org):
    *_, rep_target_id = insert_split(org)

    org.admin.patch(f"/users/{org.rep.id}", {"version": 1, "territoryIds": [org.south_id]})

    target = load_targets()[rep_target_id]
    assert (str(target.territory_id), target.parent_target_id) == (org.south_id, None)


def test_target_stays_when_a_rep_joins_a_second_territory(org):
    _, north_a_target_id, rep_target_id = insert_split(org)

    org.admin.patch(f"/users/{org.rep.id}", {"version": 1, "territoryIds": [org.north_a_id, org.south_id]})

    assert load_targets()[rep_target_id].parent_target_id == north_a_target_id
