"""Turns changed ORM attributes into history entries."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import inspect
from sqlalchemy.orm import Session

from quotaline.core.models import CompanyRecord
from quotaline.core.money import format_amount
from quotaline.customers.models import Customer
from quotaline.history.models import HistoryEntry
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity
from quotaline.targets.models import Target

ACTOR_KEY = "history_actor_id"

TRACKED_FIELDS: dict[type[CompanyRecord], tuple[str, ...]] = {
    Lead: ("name", "company", "phone", "email", "notes", "status", "disqualify_reason", "owner_id", "due_at"),
    Customer: ("name", "lifecycle", "owner_id", "territory_id", "industry", "phone", "address"),
    Opportunity: (
        "title",
        "customer_id",
        "stage_id",
        "amount",
        "currency",
        "line_items",
        "probability",
        "expected_close",
        "owner_id",
        "lost_reason",
        "closed_at",
    ),
    Target: ("amount", "territory_id"),
}


def set_history_actor(session: Session, user_id: UUID) -> None:
    session.info[ACTOR_KEY] = user_id


def serialize_value(value: object) -> Any:
    return format_amount(value) if isinstance(value, Decimal) else to_jsonable_python(value)


def build_change(field_name: str, old_value: object, new_value: object) -> dict[str, Any]:
    return {
        "field": field_name,
        "oldValue": serialize_value(old_value),
        "newValue": serialize_value(new_value),
    }


def add_entry(session: Session, record: CompanyRecord, changes: list[dict[str, Any]]) -> None:
    actor_id = session.info.get(ACTOR_KEY)
    session.add(
        HistoryEntry(
            company_id=record.company_id,
            entity=record.__tablename__,
            record_id=record.id,
            actor_id=actor_id,
            changes=changes,
        )
    )


def record_field_changes(session: Session, record: CompanyRecord) -> None:
    attributes = inspect(record).attrs
    changes = []
    for field_name in TRACKED_FIELDS[type(record)]:
        new_values, _, old_values = attributes[field_name].history
        old_value = next(iter(old_values), None)
        if new_values and new_values[0] != old_value:
            changes.append(build_change(to_camel(field_name), old_value, new_values[0]))
    if changes:
        add_entry(session, record, changes)


def record_merge(session: Session, survivor: Customer, duplicate: Customer) -> None:
    add_entry(session, survivor, [build_change("mergedCustomer", None, duplicate.name)])
