"""Turns a qualified lead into a customer, a contact and optionally an opportunity, in one transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    get_readable_record,
    lock_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.activities.effects import IS_CONTACT, find_last_completion_time
from quotaline.activities.models import Activity
from quotaline.contacts.models import Contact
from quotaline.core.errors import ConflictError
from quotaline.customers.duplicates import (
    CustomerMatches,
    build_name_key,
    build_phone_key,
    find_matching_customers,
)
from quotaline.customers.lifecycle import record_contact
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerCreate
from quotaline.customers.service import create_customer
from quotaline.leads.conversion_schemas import ConversionCustomer, LeadConvert
from quotaline.leads.models import Lead, LeadStatus
from quotaline.leads.redaction import get_read_schema
from quotaline.leads.service import clear_pending_routing, lock_follow_ups
from quotaline.leads.transitions import check_not_converted, check_transition
from quotaline.opportunities.schemas import OpportunityCreate
from quotaline.opportunities.service import create_opportunity
from quotaline.users.models import User

CONVERSION_FIELD_NAMES = ("converted_customer_id", "converted_opportunity_id")


def find_lead_matches(context: Context, lead: Lead, name: str = "", phone: str = "") -> CustomerMatches:
    """`name` and `phone` are the new customer's, which the user may have edited."""
    return find_matching_customers(context, [lead.name, lead.company, name], [lead.phone, phone])


def resolve_conversion_owner_id(context: Context, lead: Lead) -> UUID:
    """Return the lead's owner, or the caller where the caller cannot give that user records."""
    if context.has_team_member(lead.owner_id) and context.session.get_one(User, lead.owner_id).active:
        return lead.owner_id
    return context.user.id


def create_lead_customer(context: Context, lead: Lead, body: LeadConvert, owner_id: UUID) -> Customer:
    customer_values = (body.customer or ConversionCustomer()).model_dump(by_alias=False, exclude_none=True)
    defaults = {"name": lead.company or lead.name, "phone": lead.phone}
    customer_body = CustomerCreate(
        **(defaults | customer_values), owner_id=owner_id, occurred_at=body.occurred_at
    )
    # Concurrent conversions of two leads of one business must see each other's customer.
    lock_key = func.hashtextextended(f"lead_conversion:{context.company.id}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    if not body.allow_duplicate:
        matches = find_lead_matches(context, lead, customer_body.name, customer_body.phone)
        if matches.matching_customers or matches.has_hidden_match:
            raise ConflictError(
                "duplicate_customer",
                "a customer has the same name or phone; send linkCustomerId or allowDuplicate",
                **dict(matches),
            )
    return create_customer(context, customer_body)


def has_same_contact(context: Context, lead: Lead, customer: Customer) -> bool:
    """Return whether a contact of `customer` already holds all of the lead's contact details."""
    region = context.company.phone_region
    return any(
        build_name_key(contact.name) == build_name_key(lead.name)
        and build_phone_key(lead.phone, region) in ("", build_phone_key(contact.phone, region))
        and lead.email.lower() in ("", contact.email.lower())
        for contact in context.session.scalars(select(Contact).where(Contact.customer_id == customer.id))
    )


def add_lead_contact(context: Context, lead: Lead, customer: Customer, body: LeadConvert) -> None:
    if body.contact_id is None and has_same_contact(context, lead, customer):
        return
    contact = Contact(
        id=body.contact_id or uuid4(),
        customer_id=customer.id,
        name=lead.name,
        phone=lead.phone,
        email=lead.email,
    )
    add_record(context, contact, body.occurred_at)


def attach_follow_ups(session: Session, follow_ups: Sequence[Activity], customer: Customer) -> None:
    for activity in follow_ups:
        if activity.customer_id is None:
            activity.customer_id = customer.id
            activity.customer_name = customer.name
    if contacted_at := find_last_completion_time(session, Activity.customer_id == customer.id, IS_CONTACT):
        record_contact(session, customer.id, contacted_at)


def convert_lead(context: Context, lead_id: UUID, body: LeadConvert) -> Lead:
    # A concurrent conversion of this lead waits here, and then finds its version stale.
    lead = lock_writable_record(context, Lead, lead_id)
    if body.link_customer_id:
        get_readable_record(context, Customer, body.link_customer_id)
    check_version(lead, body.version, get_read_schema(context, lead))
    check_not_converted(lead)
    check_transition(lead, LeadStatus.CONVERTED)

    # Activities are locked before the customer, as in every other write.
    follow_ups = lock_follow_ups(context.session, lead.id)
    owner_id = resolve_conversion_owner_id(context, lead)
    if body.link_customer_id:
        customer = lock_readable_record(context, Customer, body.link_customer_id)
    else:
        customer = create_lead_customer(context, lead, body, owner_id)
    add_lead_contact(context, lead, customer, body)
    attach_follow_ups(context.session, follow_ups, customer)
    if body.opportunity:
        opportunity_body = OpportunityCreate(
            **dict(body.opportunity), customer_id=customer.id, owner_id=owner_id, occurred_at=body.occurred_at
        )
        lead.converted_opportunity_id = create_opportunity(context, opportunity_body).id
    clear_pending_routing(lead)
    save_edit(context, lead, {"status": LeadStatus.CONVERTED, "converted_customer_id": customer.id})
    return lead
