"""Deletes a territory with its targets, optionally after moving its customers."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from quotaline.access.context import Context
from quotaline.access.records import check_version, get_readable_record, lock_writable_record
from quotaline.core.errors import FieldError, RuleError
from quotaline.customers.models import Customer
from quotaline.events.signals import signal_company
from quotaline.targets.models import Target
from quotaline.territories.membership import lock_organization
from quotaline.territories.models import Territory
from quotaline.territories.schemas import TerritoryDeleteParams, TerritoryRead
from quotaline.territories.service import set_members


def move_customers(context: Context, territory_id: UUID, destination_id: UUID) -> None:
    get_readable_record(context, Territory, destination_id)
    if destination_id == territory_id:
        raise FieldError("destinationId", "invalid", "destinationId is the territory that is being deleted")
    statement = select(Customer).where(Customer.territory_id == territory_id).order_by(Customer.id)
    for customer in context.session.scalars(statement.with_for_update(key_share=True)):
        customer.territory_id = destination_id
        customer.version += 1
        customer.updated_by_id = context.user.id


def delete_targets(context: Context, territory_id: UUID) -> None:
    """A child target in another territory, left there by an earlier move, loses only its parent."""
    target_ids = select(Target.id).where(Target.territory_id == territory_id)
    context.session.execute(
        update(Target).where(Target.parent_target_id.in_(target_ids)).values(parent_target_id=None)
    )
    context.session.execute(delete(Target).where(Target.territory_id == territory_id))


def delete_territory(context: Context, territory_id: UUID, params: TerritoryDeleteParams) -> None:
    session = context.session
    lock_organization(context)
    territory = lock_writable_record(context, Territory, territory_id)
    check_version(territory, params.version, TerritoryRead)
    if session.scalar(select(exists().where(Territory.parent_id == territory_id))):
        raise RuleError("territory_has_children", f"territory {territory_id} has child territories")
    if params.destination_id is not None:
        move_customers(context, territory_id, params.destination_id)
    elif session.scalar(select(exists().where(Customer.territory_id == territory_id))):
        detail = f"territory {territory_id} holds customers; pass destinationId to move them"
        raise RuleError("territory_has_customers", detail)
    set_members(context, territory, [])
    delete_targets(context, territory_id)
    session.delete(territory)
    signal_company(session, context.company.id)
