"""Merges one customer into another, in one transaction."""

from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.records import check_version, count_edit, lock_writable_record, save_edit
from quotaline.activities.models import Activity
from quotaline.contacts.models import Contact
from quotaline.core.errors import FieldError
from quotaline.customers.copies import copy_customer_to_children
from quotaline.customers.models import Customer, Lifecycle
from quotaline.customers.schemas import CustomerMerge, CustomerRead
from quotaline.documents.models import Document
from quotaline.events.signals import signal_company
from quotaline.history.recording import record_merge
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity

CHILD_COLUMNS = (
    Lead.converted_customer_id,
    Opportunity.customer_id,
    Activity.customer_id,
    Contact.customer_id,
    Document.customer_id,
)


def move_children(context: Context, duplicate: Customer, survivor: Customer) -> None:
    for column in CHILD_COLUMNS:
        for child in context.session.scalars(
            select(column.class_).where(column == duplicate.id).with_for_update()
        ):
            setattr(child, column.key, survivor.id)
            if isinstance(child, Opportunity | Activity):
                child.customer_name = survivor.name
            count_edit(context, child)
    # Stage changes have no version.
    copy_customer_to_children(context.session, duplicate.id, survivor)


def combine_values(survivor: Customer, duplicate: Customer, body: CustomerMerge) -> dict[str, object]:
    values = {to_snake(name): getattr(duplicate, to_snake(name)) for name in body.fields_from_duplicate}
    for column_name in ("last_contact_at", "last_won_at"):
        instants = [getattr(customer, column_name) for customer in (survivor, duplicate)]
        values[column_name] = max(filter(None, instants), default=None)
    # A customer with a won opportunity is no prospect.
    if values["last_won_at"] and values.get("lifecycle", survivor.lifecycle) is Lifecycle.PROSPECT:
        values["lifecycle"] = Lifecycle.ACTIVE
    return values


def merge_customers(context: Context, survivor_id: UUID, body: CustomerMerge) -> Customer:
    # Locked in id order, so that two opposite merges cannot deadlock.
    customers = {
        id_: lock_writable_record(context, Customer, id_) for id_ in sorted({survivor_id, body.duplicate_id})
    }
    context.require_manager("merge customers")
    survivor, duplicate = customers[survivor_id], customers[body.duplicate_id]
    if survivor is duplicate:
        raise FieldError(
            "duplicateId", "same_customer", "duplicateId must differ from the surviving customer"
        )
    check_version(survivor, body.version, CustomerRead)
    check_version(duplicate, body.duplicate_version, CustomerRead)

    previous_name = survivor.name
    save_edit(context, survivor, combine_values(survivor, duplicate, body))
    if survivor.name != previous_name:
        copy_customer_to_children(context.session, survivor.id, survivor)
    move_children(context, duplicate, survivor)
    record_merge(context.session, survivor, duplicate)
    context.session.flush()
    context.session.delete(duplicate)
    # The external id is unique, so the survivor can take it only after the deletion.
    context.session.flush()
    survivor.external_id = survivor.external_id or duplicate.external_id
    context.session.flush()
    signal_company(context.session, context.company.id)
    return survivor
