"""Lifecycle side effects. They change a customer's `updated_at`, never its `version`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.customers.models import Customer, Lifecycle

AT_RISK_AFTER = timedelta(days=90)


def lock_customer(session: Session, customer_id: UUID) -> Customer:
    return session.get_one(Customer, customer_id, with_for_update={"key_share": True}, populate_existing=True)


def record_contact(session: Session, customer_id: UUID, contacted_at: datetime) -> None:
    customer = lock_customer(session, customer_id)
    customer.last_contact_at = max(contacted_at, customer.last_contact_at or contacted_at)
    if customer.lifecycle is Lifecycle.AT_RISK and get_current_time() - contacted_at < AT_RISK_AFTER:
        customer.lifecycle = Lifecycle.ACTIVE


def record_win(session: Session, customer_id: UUID, won_at: datetime) -> None:
    customer = lock_customer(session, customer_id)
    customer.last_won_at = max(won_at, customer.last_won_at or won_at)
    customer.lifecycle = Lifecycle.ACTIVE
