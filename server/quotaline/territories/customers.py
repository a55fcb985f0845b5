"""Counts and moves the customers of a territory."""

from uuid import UUID

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.access.visibility import build_visibility_filter
from quotaline.core.errors import FieldError
from quotaline.customers.models import Customer
from quotaline.reassignments.ownership import edit_records
from quotaline.territories.models import Territory
from quotaline.territories.schemas import TerritoryCustomerCounts


def count_customers(context: Context) -> TerritoryCustomerCounts:
    rows = context.session.execute(
        select(Customer.territory_id, func.count())
        .where(build_visibility_filter(context, Customer))
        .group_by(Customer.territory_id)
    ).all()
    return TerritoryCustomerCounts(
        by_territory_id={territory_id: count for territory_id, count in rows if territory_id},
        without_territory=sum(count for territory_id, count in rows if territory_id is None),
    )


def move_customers(context: Context, territory_id: UUID, destination_id: UUID) -> int:
    """Return the number of moved customers."""
    get_readable_record(context, Territory, territory_id)
    context.require_admin("move a territory's customers")
    get_readable_record(context, Territory, destination_id)
    if destination_id == territory_id:
        raise FieldError(
            "destinationId", "invalid", "destinationId is the territory that holds the customers"
        )
    is_in_territory = Customer.territory_id == territory_id
    return len(edit_records(context, Customer, is_in_territory, {"territory_id": destination_id}))
