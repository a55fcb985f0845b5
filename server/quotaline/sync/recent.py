"""Derives a working set from a manifest and the records updated since. It removes nothing."""

from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import Select, bindparam, exists, literal, select, union_all

from quotaline.access.context import Context
from quotaline.access.visibility import build_visibility_filter
from quotaline.activities.models import Activity
from quotaline.core.models import CompanyRecord
from quotaline.core.query_plans import mark_key_lookup
from quotaline.leads.models import Lead
from quotaline.notifications.models import Notification
from quotaline.opportunities.models import Opportunity
from quotaline.sync.entries import build_entry, count_entries, put_entry
from quotaline.sync.models import Manifest
from quotaline.sync.working_set import CHILD_MODELS, OWNED_MODELS, WorkingSet, get_record_limit
from quotaline.targets.models import Target

# `updated_at` is assigned before the commit. A row that commits later than this waits for a complete pull.
COMMIT_DELAY_MARGIN = timedelta(seconds=60)
# Bounds both the rows that one pull compares and an entity's excess over its working set limit.
RECENT_RECORD_LIMIT = 500

# A change of the other reference data always calls for a complete pull.
RECENT_MODELS: dict[str, type[CompanyRecord]] = {"targets": Target, **OWNED_MODELS}

HAS_RECENT_NOTIFICATION = mark_key_lookup(
    select(
        exists().where(
            Notification.user_id == bindparam("user_id"), Notification.updated_at > bindparam("start_time")
        )
    )
)


@cache
def select_entries(entity_name: str, model: type[CompanyRecord]) -> Select[str, bytes]:
    return select(literal(entity_name), build_entry(model.id, model.updated_at)).select_from(model)


def build_recent_selects(context: Context, start_time: datetime) -> list[Select[str, bytes]]:
    models = dict(RECENT_MODELS)
    # Their visibility filter costs as much as all the others together, and most pulls do not need it.
    if context.session.scalar(
        HAS_RECENT_NOTIFICATION, {"user_id": context.user.id, "start_time": start_time}
    ):
        models["notifications"] = Notification
    selects = []
    for entity_name, model in models.items():
        is_visible = build_visibility_filter(context, model)
        is_recent = model.updated_at > start_time
        if issubclass(model, Lead | Opportunity | Activity):
            # `is_open` precedes `updated_at` in the index.
            is_recent &= model.is_open.in_([True, False])
        selects.append(select_entries(entity_name, model).where(is_visible, is_recent))
        for child_name, (child, parent_id_column, parent_name) in CHILD_MODELS.items():
            if parent_name == entity_name:
                children = select_entries(child_name, child).where(parent_id_column == model.id, is_visible)
                selects += [
                    children.where(child.company_id == context.company.id, child.updated_at > start_time),
                    # An update can bring a parent into the working set, and its older children with it.
                    children.where(is_recent),
                ]
    return selects


def is_far_past_limit(entity_name: str, packed_entries: bytes) -> bool:
    limit = get_record_limit(entity_name)
    return limit is not None and count_entries(packed_entries) > limit + RECENT_RECORD_LIMIT


def load_recent_working_set(context: Context, manifest: Manifest) -> WorkingSet | None:
    """Return None when the pull must be complete."""
    truncated_names, truncated_own_names = manifest.truncated_entities, manifest.truncated_own_entities
    if not manifest.is_final or truncated_names is None or truncated_own_names is None:
        return None
    selects = build_recent_selects(context, manifest.created_at - COMMIT_DELAY_MARGIN)
    rows = context.session.execute(union_all(*selects).limit(RECENT_RECORD_LIMIT)).all()
    if len(rows) == RECENT_RECORD_LIMIT:
        return None
    entries = manifest.get_entries()
    for entity_name, entry in rows:
        entries[entity_name] = put_entry(entries.get(entity_name, b""), entry)
    if any(is_far_past_limit(entity_name, packed_entries) for entity_name, packed_entries in entries.items()):
        return None
    return WorkingSet(entries, truncated_names, truncated_own_names)
