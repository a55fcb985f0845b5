"""A customer with its related records, for a client that has cached none of them."""

from uuid import UUID

from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.contacts.models import Contact
from quotaline.contacts.schemas import ContactRead
from quotaline.core.pagination import ListParams, Page, fetch_page
from quotaline.core.query_plans import mark_key_lookup
from quotaline.core.schemas import Schema
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerRead
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.schemas import OpportunityRead


class CustomerOverviewRead(Schema):
    """Each `nextCursor` continues in its collection, filtered by `customerId`."""

    customer: CustomerRead
    contacts: Page[ContactRead]
    opportunities: Page[OpportunityRead]


def load_customer_overview(context: Context, customer_id: UUID) -> CustomerOverviewRead:
    """The contacts and opportunities of a readable customer are readable, so they need no further filter."""
    customer = get_readable_record(context, Customer, customer_id)
    contacts = mark_key_lookup(select(Contact).where(Contact.customer_id == customer.id))
    opportunities = mark_key_lookup(select(Opportunity).where(Opportunity.customer_id == customer.id))
    return CustomerOverviewRead(
        customer=CustomerRead.model_validate(customer),
        contacts=fetch_page(context.session, Contact, contacts, ListParams(), ContactRead),
        opportunities=fetch_page(context.session, Opportunity, opportunities, ListParams(), OpportunityRead),
    )
