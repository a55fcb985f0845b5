"""What a reassignment of a selection and a handover have in common."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import load_only

from quotaline.access.context import Context
from quotaline.access.records import build_edit_values, get_readable_record
from quotaline.access.visibility import Filter, build_id_filter, build_read_filter
from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.events.signals import signal_company
from quotaline.history.recording import record_bulk_edit
from quotaline.leads.models import Lead, RoutingStatus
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


def edit_records(
    context: Context, model: type[OwnedRecord], record_filter: Filter, changes: Mapping[str, object]
) -> Sequence[OwnedRecord]:
    """Apply `changes` to the matching rows in one statement. Return them with their previous values."""
    session = context.session
    statement = (
        select(model)
        .options(load_only(model.company_id, *(getattr(model, field_name) for field_name in changes)))
        .where(model.company_id == context.company.id, record_filter)
        .order_by(model.id)
        .with_for_update(key_share=True, of=model)
    )
    records: list[OwnedRecord] = list(session.scalars(statement))
    if not records:
        return records
    values = {**changes, **build_edit_values(context, model)}
    if model is Lead:
        values["routing_status"] = func.nullif(Lead.routing_status, RoutingStatus.PENDING.value)
    session.execute(
        update(model).where(build_id_filter(model.id, (record.id for record in records))).values(values),
        execution_options={"synchronize_session": False},
    )
    record_bulk_edit(session, records, changes)
    signal_company(session, context.company.id)
    return records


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
