from uuid import UUID

from sqlalchemy import Select

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    lock_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.contacts.models import Contact
from quotaline.contacts.schemas import ContactCreate, ContactListParams, ContactRead, ContactUpdate
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.customers.models import Customer

SORT_COLUMNS = {"name": build_name_sort_key(Contact)}


def select_contacts(context: Context, params: ContactListParams) -> Select[Contact]:
    statement = select_visible(context, Contact).where(*build_field_filters(Contact, params, "customer_id"))
    if params.query:
        statement = statement.where(build_search_filter(Contact, params.query))
    return statement


def list_contacts(context: Context, params: ContactListParams) -> Page[ContactRead]:
    statement = select_contacts(context, params)
    return fetch_page(context.session, Contact, statement, params, ContactRead, SORT_COLUMNS)


def create_contact(context: Context, body: ContactCreate) -> Contact:
    # The lock keeps a concurrent merge or deletion of the customer from missing this contact.
    lock_readable_record(context, Customer, body.customer_id)
    return add_record(context, Contact(**body.get_values()), body.occurred_at)


def update_contact(context: Context, contact_id: UUID, body: ContactUpdate) -> Contact:
    contact = lock_writable_record(context, Contact, contact_id)
    check_version(contact, body.version, ContactRead)
    save_edit(context, contact, body.get_changes())
    return contact


def delete_contact(context: Context, contact_id: UUID, version: int) -> None:
    contact = lock_writable_record(context, Contact, contact_id)
    check_version(contact, version, ContactRead)
    context.session.delete(contact)
