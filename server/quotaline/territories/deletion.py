from uuid import UUID

from sqlalchemy import exists, select

from quotaline.access.context import Context
from quotaline.access.records import check_version, lock_writable_record
from quotaline.core.errors import RuleError
from quotaline.customers.models import Customer
from quotaline.territories.membership import lock_organization
from quotaline.territories.models import Territory
from quotaline.territories.schemas import TerritoryRead
from quotaline.territories.service import set_members
from quotaline.territories.targets import delete_targets


def delete_territory(context: Context, territory_id: UUID, version: int) -> None:
    session = context.session
    lock_organization(context)
    territory = lock_writable_record(context, Territory, territory_id)
    check_version(territory, version, TerritoryRead)
    if session.scalar(select(exists().where(Territory.parent_id == territory_id))):
        raise RuleError("territory_has_children", f"territory {territory_id} has child territories")
    if session.scalar(select(exists().where(Customer.territory_id == territory_id))):
        raise RuleError("territory_has_customers", f"territory {territory_id} holds customers")
    set_members(context, territory, [])
    delete_targets(context, territory_id)
    session.delete(territory)
