"""Selects the ids and `updated_at` of the records that a caller's device caches."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Select, SQLColumnExpression, func, select, union_all

from quotaline.access.context import Context
from quotaline.access.visibility import build_visibility_filter
from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.companies.models import Company
from quotaline.contacts.models import Contact
from quotaline.core.models import CompanyRecord
from quotaline.customers.models import Customer
from quotaline.documents.models import Document
from quotaline.leads.models import Lead
from quotaline.notifications.models import Notification
from quotaline.opportunities.models import Opportunity, StageChange
from quotaline.products.models import Product
from quotaline.stages.models import Stage
from quotaline.sync.entries import Entries, count_entries, pack_entries
from quotaline.targets.models import Target
from quotaline.territories.models import Territory
from quotaline.users.models import User

OWN_RECORD_LIMIT = 2000
OTHER_RECORD_LIMITS = {"customers": 3000, "leads": 1000, "opportunities": 1000, "activities": 1000}
CHILD_RECORD_LIMITS = {"contacts": 10_000, "documents": 2000, "comments": 2000, "stageChanges": 500}
NOTIFICATION_LIMIT = 200

OWNED_MODELS: dict[str, type[Customer | Lead | Opportunity | Activity]] = {
    "customers": Customer,
    "leads": Lead,
    "opportunities": Opportunity,
    "activities": Activity,
}
COMPLETE_MODELS: dict[str, type[CompanyRecord]] = {
    "users": User,
    "territories": Territory,
    "stages": Stage,
    "products": Product,
    "targets": Target,
}
CHILD_MODELS: dict[str, tuple[type[CompanyRecord], SQLColumnExpression[UUID], str]] = {
    "contacts": (Contact, Contact.customer_id, "customers"),
    "documents": (Document, Document.customer_id, "customers"),
    "comments": (Comment, Comment.activity_id, "activities"),
    "stageChanges": (StageChange, StageChange.opportunity_id, "opportunities"),
}


@dataclass(frozen=True)
class Selection:
    """One part of an entity's working set."""

    entity_name: str
    rows: CTE
    limit: int | None = None
    is_own: bool = False


@dataclass(frozen=True)
class WorkingSet:
    entries: Entries
    truncated_entities: list[str]
    # The truncated entities of which even some of the caller's own records are missing.
    truncated_own_entities: list[str]


def get_record_limit(entity_name: str) -> int | None:
    if entity_name in OWNED_MODELS:
        return OWN_RECORD_LIMIT + OTHER_RECORD_LIMITS[entity_name]
    return NOTIFICATION_LIMIT if entity_name == "notifications" else CHILD_RECORD_LIMITS.get(entity_name)


def select_stamps(context: Context, model: type[CompanyRecord]) -> Select[UUID, datetime]:
    return select(model.id, model.updated_at).where(build_visibility_filter(context, model))


def build_owned_selections(context: Context, entity_name: str) -> list[Selection]:
    model = OWNED_MODELS[entity_name]
    order: list[Any] = [model.updated_at.desc(), model.id]
    if not issubclass(model, Customer):
        order.insert(0, model.is_open.desc())
    own_rows = select(model.id, model.updated_at).where(model.owner_id == context.user.id).order_by(*order)
    other_rows = select_stamps(context, model).where(model.owner_id != context.user.id).order_by(*order)
    other_limit = OTHER_RECORD_LIMITS[entity_name]
    return [
        Selection(entity_name, own_rows.limit(OWN_RECORD_LIMIT).cte(), OWN_RECORD_LIMIT, is_own=True),
        Selection(entity_name, other_rows.limit(other_limit).cte(), other_limit),
    ]


def build_child_selection(entity_name: str, selections: list[Selection]) -> Selection:
    """A child is readable whenever its parent is, so the selected parents are its only filter."""
    model, parent_id_column, parent_name = CHILD_MODELS[entity_name]
    parent_ids = union_all(
        *(select(part.rows.c.id) for part in selections if part.entity_name == parent_name)
    )
    limit = CHILD_RECORD_LIMITS[entity_name]
    rows = (
        select(model.id, model.updated_at)
        .where(parent_id_column == func.any(func.array(parent_ids.scalar_subquery())))
        .order_by(model.updated_at.desc(), model.id)
        .limit(limit)
    )
    return Selection(entity_name, rows.cte(), limit)


def build_selections(context: Context) -> list[Selection]:
    company_row = select(Company.id, Company.updated_at).where(Company.id == context.company.id)
    newest_notifications = (
        select_stamps(context, Notification)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(NOTIFICATION_LIMIT)
    )
    selections = [
        Selection("companies", company_row.cte()),
        Selection("notifications", newest_notifications.cte(), NOTIFICATION_LIMIT),
        *(Selection(name, select_stamps(context, model).cte()) for name, model in COMPLETE_MODELS.items()),
    ]
    for entity_name in OWNED_MODELS:
        selections += build_owned_selections(context, entity_name)
    return selections + [build_child_selection(entity_name, selections) for entity_name in CHILD_MODELS]


def load_working_set(context: Context) -> WorkingSet:
    selections = build_selections(context)
    packed_parts = context.session.execute(select(*(pack_entries(part.rows) for part in selections))).one()
    entries: Entries = {}
    full_selections = []
    for selection, packed_part in zip(selections, packed_parts, strict=True):
        packed_entries = packed_part or b""
        entries[selection.entity_name] = entries.get(selection.entity_name, b"") + packed_entries
        if count_entries(packed_entries) == selection.limit:
            full_selections.append(selection)
    truncated_names = {selection.entity_name for selection in full_selections}
    truncated_names |= {
        name for name, (*_, parent_name) in CHILD_MODELS.items() if parent_name in truncated_names
    }
    truncated_own_names = [selection.entity_name for selection in full_selections if selection.is_own]
    return WorkingSet(entries, sorted(truncated_names), truncated_own_names)
