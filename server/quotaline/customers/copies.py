"""Opportunities, activities and stage changes store a copy of their customer's name."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.opportunities.models import Opportunity, StageChange


def copy_customer_to_children(session: Session, source_customer_id: UUID, customer: Customer) -> None:
    """Give the children of `source_customer_id` the id and name of `customer`."""
    children: list[Opportunity | Activity] = [
        *session.scalars(
            select(Opportunity).where(Opportunity.customer_id == source_customer_id).with_for_update()
        ),
        *session.scalars(
            select(Activity).where(Activity.customer_id == source_customer_id).with_for_update()
        ),
    ]
    # Assigned through the ORM, because `search_text` includes the name.
    for child in children:
        child.customer_id = customer.id
        child.customer_name = customer.name
    session.execute(
        update(StageChange)
        .where(StageChange.customer_id == source_customer_id)
        .values(customer_id=customer.id, customer_name=customer.name)
    )
