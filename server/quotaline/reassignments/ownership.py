"""What a reassignment of a selection and a handover have in common."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.access.records import count_edit, get_readable_record
from quotaline.access.visibility import Filter, build_read_filter
from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.leads.models import Lead
from quotaline.leads.service import clear_pending_routing
from quotaline.notifications.creation import notify_new_owner
from quotaline.opportunities.models import Opportunity
from quotaline.reassignments.schemas import OwnedEntity
from quotaline.users.models import User

OwnedRecord = Customer | Lead | Opportunity | Activity

MODEL_BY_ENTITY: dict[OwnedEntity, type[OwnedRecord]] = {
    OwnedEntity.LEADS: Lead,
    OwnedEntity.OPPORTUNITIES: Opportunity,
    OwnedEntity.ACTIVITIES: Activity,
    OwnedEntity.CUSTOMERS: Customer,
}


def lock_records(context: Context, model: type[OwnedRecord], record_filter: Filter) -> list[OwnedRecord]:
    statement = select(model).where(model.company_id == context.company.id, record_filter).order_by(model.id)
    return list(context.session.scalars(statement.with_for_update(key_share=True, of=model)))


def edit_records(context: Context, records: Sequence[OwnedRecord], changes: Mapping[str, UUID]) -> None:
    """Edit through the ORM, whose listeners write the history and send the signals."""
    for record in records:
        for field_name, value in changes.items():
            setattr(record, field_name, value)
        if isinstance(record, Lead):
            clear_pending_routing(record)
        count_edit(context, record)
    context.session.flush()


def count_hidden_customers(context: Context, owner_id: UUID, opportunity_filter: Filter) -> int:
    """Count the matching opportunities whose customer `owner_id` cannot read."""
    owner_context = Context(context.session, get_readable_record(context, User, owner_id), context.company)
    statement = (
        select(func.count())
        .select_from(Opportunity)
        .join(Customer, Customer.id == Opportunity.customer_id)
        # The filter is null, not false, for a customer without a territory.
        .where(opportunity_filter, build_read_filter(owner_context, Customer).is_not(True))
    )
    return context.session.execute(statement).scalar_one()


def get_record_title(record: OwnedRecord) -> str:
    if isinstance(record, Opportunity):
        return record.title
    return record.subject if isinstance(record, Activity) else record.name


def notify_owner(context: Context, owner_id: UUID, records: Sequence[OwnedRecord]) -> None:
    if records:
        subject = get_record_title(records[0]) if len(records) == 1 else ""
        notify_new_owner(context, owner_id, records, subject)
