"""Turns edits into history entries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, Uuid, func, insert, inspect, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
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


def build_changes(
    model: type[CompanyRecord], old_values: Mapping[str, object], new_values: Mapping[str, object]
) -> list[dict[str, Any]]:
    """Describe each tracked field of `new_values` that differs from `old_values`."""
    return [
        build_change(to_camel(field_name), old_values[field_name], new_values[field_name])
        for field_name in TRACKED_FIELDS.get(model, ())
        if field_name in new_values and new_values[field_name] != old_values[field_name]
    ]


def build_entry_values(
    session: Session, record: CompanyRecord, changes: list[dict[str, Any]]
) -> dict[str, object]:
    return {
        "company_id": record.company_id,
        "entity": record.__tablename__,
        "record_id": record.id,
        "actor_id": session.info.get(ACTOR_KEY),
        "changes": changes,
    }


def add_entry(session: Session, record: CompanyRecord, changes: list[dict[str, Any]]) -> None:
    session.add(HistoryEntry(**build_entry_values(session, record, changes)))


def record_field_changes(session: Session, record: CompanyRecord) -> None:
    attributes = inspect(record).attrs
    histories = {field_name: attributes[field_name].history for field_name in TRACKED_FIELDS[type(record)]}
    old_values = {field_name: next(iter(history.deleted), None) for field_name, history in histories.items()}
    new_values = {field_name: history.added[0] for field_name, history in histories.items() if history.added}
    if changes := build_changes(type(record), old_values, new_values):
        add_entry(session, record, changes)


def record_bulk_edit(
    session: Session, records: Sequence[CompanyRecord], new_values: Mapping[str, object]
) -> None:
    """Record an UPDATE statement. `records` are of one model, and hold the values from before it."""
    records_by_old_values = defaultdict(list)
    for record in records:
        records_by_old_values[tuple(getattr(record, field_name) for field_name in new_values)].append(record)
    for old_values, group in records_by_old_values.items():
        if changes := build_changes(
            type(group[0]), dict(zip(new_values, old_values, strict=True)), new_values
        ):
            insert_entries(session, build_entry_values(session, group[0], changes), group)


def insert_entries(session: Session, values: Mapping[str, object], records: Sequence[CompanyRecord]) -> None:
    """Insert an entry with `values` for each of `records`, in one statement."""
    columns: dict[str, ColumnElement[Any]] = {
        **{name: literal(value, HistoryEntry.__table__.c[name].type) for name, value in values.items()},
        "id": func.gen_random_uuid(),
        "record_id": func.unnest(literal([record.id for record in records], ARRAY(Uuid))),
    }
    session.execute(insert(HistoryEntry).from_select(list(columns), select(*columns.values())))


def record_merge(session: Session, survivor: Customer, duplicate: Customer) -> None:
    add_entry(session, survivor, [build_change("mergedCustomer", None, duplicate.name)])
