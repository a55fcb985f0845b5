from itertools import product
from uuid import UUID

from sqlalchemy import update

from quotaline.core.database import open_transaction
from quotaline.users.models import User
from tests.support.rows import insert_activity, insert_lead, insert_opportunity


def list_mentionable_ids(actor, activity):
    return {user["id"] for user in actor.get(f"/activities/{activity.id}/mentionable-users").json()}


def test_mentionable_users_are_exactly_the_readers_of_the_activity(org):
    actors = [org.admin, org.manager, org.rep, org.colleague, org.south_rep]
    north_customer = org.rep.create("customers", name="Borealis")
    south_customer = org.south_rep.create("customers", name="Cobalt")
    opportunity = insert_opportunity(org, org.colleague, south_customer)
    parents = [
        {},
        {"customer_id": UUID(north_customer["id"])},
        {"customer_id": UUID(south_customer["id"])},
        {"customer_id": UUID(south_customer["id"]), "opportunity_id": opportunity.id},
        {"lead_id": insert_lead(org.colleague).id},
    ]

    for owner, parent_ids in product([org.rep, org.south_rep], parents):
        activity = insert_activity(owner, **parent_ids)
        reader_ids = {
            actor.id
            for actor in actors
            if actor.get(f"/activities/{activity.id}/mentionable-users").is_success
        }
        assert list_mentionable_ids(org.admin, activity) == reader_ids


def test_deactivated_user_is_not_mentionable(org):
    activity = insert_activity(org.rep)
    with open_transaction() as session:
        session.execute(update(User).where(User.id == UUID(org.manager.id)).values(active=False))

    assert list_mentionable_ids(org.rep, activity) == {org.rep.id, org.admin.id}
