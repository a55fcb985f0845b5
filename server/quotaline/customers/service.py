from uuid import UUID

from sqlalchemy import Select, exists, select, update
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_reassignment,
    check_version,
    get_readable_record,
    lock_writable_record,
    resolve_owner_id,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.activities.models import Activity
from quotaline.core.errors import FieldError, ForbiddenError, RuleError
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.customers.copies import copy_customer_to_children
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerCreate, CustomerListParams, CustomerRead, CustomerUpdate
from quotaline.events.signals import signal_company
from quotaline.leads.models import Lead
from quotaline.notifications.creation import notify_new_owner
from quotaline.opportunities.models import Opportunity
from quotaline.territories.models import Territory

SORT_COLUMNS = {"name": build_name_sort_key(Customer)}


def select_customers(context: Context, params: CustomerListParams) -> Select[Customer]:
    statement = select_visible(context, Customer).where(
        *build_field_filters(Customer, params, "lifecycle", "owner_id", "territory_id")
    )
    if params.has_territory is not None:
        statement = statement.where(Customer.territory_id.is_not(None) == params.has_territory)
    if params.query:
        statement = statement.where(build_search_filter(Customer, params.query))
    return statement


def list_customers(context: Context, params: CustomerListParams) -> Page[CustomerRead]:
    statement = select_customers(context, params)
    return fetch_page(context.session, Customer, statement, params, CustomerRead, SORT_COLUMNS)


def check_territory(context: Context, territory_id: UUID) -> None:
    get_readable_record(context, Territory, territory_id)
    if not context.has_territory(territory_id):
        raise ForbiddenError(f"territoryId {territory_id} is outside the caller's scope")


def find_default_territory_id(context: Context, owner_id: UUID) -> UUID | None:
    """Return the owner's only territory. With several, the request must choose."""
    territory_ids = context.territory_tree.find_territory_ids(owner_id)
    reachable_ids = [territory_id for territory_id in territory_ids if context.has_territory(territory_id)]
    if len(reachable_ids) > 1:
        raise FieldError(
            "territoryId", "required", "territoryId is required: the owner has several territories"
        )
    return reachable_ids[0] if reachable_ids else None


def create_customer(context: Context, body: CustomerCreate) -> Customer:
    customer = Customer(**body.get_values())
    customer.owner_id = resolve_owner_id(context, body.owner_id)
    if body.territory_id is not None:
        check_territory(context, body.territory_id)
    elif not (context.has_manager_rights and "territory_id" in body.model_fields_set):
        customer.territory_id = find_default_territory_id(context, customer.owner_id)
    add_record(context, customer, body.occurred_at)
    notify_new_owner(context, customer.owner_id, [customer], customer.name)
    return customer


def update_customer(context: Context, customer_id: UUID, body: CustomerUpdate) -> Customer:
    customer = lock_writable_record(context, Customer, customer_id)
    changes = body.get_changes()
    new_owner_id = check_reassignment(context, customer.owner_id, changes)
    if changes.get("territory_id", customer.territory_id) != customer.territory_id:
        context.require_manager("move a customer to another territory")
        if body.territory_id is not None:
            check_territory(context, body.territory_id)
    check_version(customer, body.version, CustomerRead)

    is_renamed = changes.get("name", customer.name) != customer.name
    save_edit(context, customer, changes)
    if is_renamed:
        copy_customer_to_children(context.session, customer.id, customer)
    if new_owner_id:
        notify_new_owner(context, new_owner_id, [customer], customer.name)
    return customer


def detach_customer(session: Session, customer_id: UUID) -> None:
    """Clear the references of activities and converted leads. Activities keep `customer_name`."""
    session.execute(update(Activity).where(Activity.customer_id == customer_id).values(customer_id=None))
    session.execute(
        update(Lead).where(Lead.converted_customer_id == customer_id).values(converted_customer_id=None)
    )


def delete_customer(context: Context, customer_id: UUID, version: int) -> None:
    customer = lock_writable_record(context, Customer, customer_id)
    context.require_manager("delete a customer")
    check_version(customer, version, CustomerRead)
    if context.session.scalar(select(exists().where(Opportunity.customer_id == customer_id))):
        raise RuleError("customer_has_opportunities", f"customer {customer_id} has opportunities")
    detach_customer(context.session, customer_id)
    context.session.delete(customer)
    signal_company(context.session, context.company.id)
