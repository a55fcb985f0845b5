from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.jobs import schedule_every
from quotaline.customers.lifecycle import AT_RISK_AFTER
from quotaline.customers.models import Customer, Lifecycle
from quotaline.notifications.creation import create_notification
from quotaline.notifications.models import NotificationKind


# Hourly, because beat restarts an interval when it restarts, and a daily one might never elapse.
@schedule_every(timedelta(hours=1))
def mark_customers_at_risk() -> None:
    last_engaged_at = func.greatest(Customer.created_at, Customer.last_contact_at, Customer.last_won_at)
    with open_transaction() as session:
        customers = session.scalars(
            select(Customer)
            .where(
                Customer.lifecycle == Lifecycle.ACTIVE, last_engaged_at <= get_current_time() - AT_RISK_AFTER
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
        customers_by_owner_id: defaultdict[UUID, list[Customer]] = defaultdict(list)
        for customer in customers:
            customer.lifecycle = Lifecycle.AT_RISK
            customers_by_owner_id[customer.owner_id].append(customer)
        for owner_id, owned_customers in customers_by_owner_id.items():
            subject = owned_customers[0].name if len(owned_customers) == 1 else ""
            create_notification(
                session, NotificationKind.CUSTOMER_AT_RISK, owner_id, owned_customers, subject=subject
            )
