from uuid import UUID

from sqlalchemy import ColumnElement, Select

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_reassignment,
    check_version,
    get_readable_record,
    lock_writable_record,
    resolve_action_time,
    resolve_owner_id,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.activities.effects import (
    apply_completion,
    get_completion,
    record_follow_up,
    retract_completion,
)
from quotaline.activities.models import DUE_AT_SORT_KEY, Activity
from quotaline.activities.parents import (
    PARENT_ID_FIELDS,
    Parents,
    link_parents,
    lock_current_parents,
    lock_new_parents,
)
from quotaline.activities.rules import check_activity, compute_completed_at, normalize_values
from quotaline.activities.schemas import ActivityCreate, ActivityListParams, ActivityRead, ActivityUpdate
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_search_filter
from quotaline.notifications.creation import notify_new_owner

SORT_COLUMNS = {"dueAt": DUE_AT_SORT_KEY, "completedAt": Activity.completed_at}


def build_time_filters(params: ActivityListParams) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = []
    for column, start, end in (
        (DUE_AT_SORT_KEY, params.due_from, params.due_before),
        (Activity.completed_at, params.completed_from, params.completed_before),
    ):
        if start:
            filters.append(column >= start)
        if end:
            filters.append(column < end)
    if params.has_due_at is not None:
        filters.append(Activity.due_at.is_not(None) if params.has_due_at else Activity.due_at.is_(None))
    if params.sort.removeprefix("-") == "completedAt":
        filters.append(Activity.completed_at.is_not(None))
    return filters


def select_activities(context: Context, params: ActivityListParams) -> Select[Activity]:
    statement = select_visible(context, Activity).where(
        *build_field_filters(Activity, params, "type", "done", "owner_id", *PARENT_ID_FIELDS),
        *build_time_filters(params),
    )
    if params.query:
        statement = statement.where(build_search_filter(Activity, params.query))
    return statement


def list_activities(context: Context, params: ActivityListParams) -> Page[ActivityRead]:
    statement = select_activities(context, params)
    return fetch_page(context.session, Activity, statement, params, ActivityRead, SORT_COLUMNS)


def create_activity(context: Context, body: ActivityCreate) -> Activity:
    values = normalize_values(body.get_values())
    parents = lock_new_parents(context, {name: values[name] for name in PARENT_ID_FIELDS}, Parents())
    activity = Activity(**values)
    activity.owner_id = resolve_owner_id(context, body.owner_id)
    check_activity(activity)

    activity.completed_at = compute_completed_at(activity, resolve_action_time(context, body.occurred_at))
    link_parents(context.session, activity, parents)
    add_record(context, activity, body.occurred_at)
    apply_completion(context.session, activity, parents)
    record_follow_up(activity, parents)
    notify_new_owner(context, activity.owner_id, [activity], activity.subject)
    return activity


def update_activity(context: Context, activity_id: UUID, body: ActivityUpdate) -> Activity:
    session = context.session
    changes = normalize_values(body.get_changes())
    activity = get_readable_record(context, Activity, activity_id)
    new_parent_ids = {
        name: changes[name]
        for name in PARENT_ID_FIELDS
        if name in changes and changes[name] != getattr(activity, name)
    }
    previous_parents = lock_current_parents(session, activity)
    parents = lock_new_parents(context, new_parent_ids, previous_parents)
    activity = lock_writable_record(context, Activity, activity_id)
    new_owner_id = check_reassignment(context, activity.owner_id, changes)
    check_version(activity, body.version, ActivityRead)

    previous_completion = get_completion(activity, previous_parents)
    with session.no_autoflush:
        for field_name, value in changes.items():
            setattr(activity, field_name, value)
        check_activity(activity)
        if new_parent_ids:
            link_parents(session, activity, parents)
    completed_at = compute_completed_at(activity, resolve_action_time(context, body.occurred_at))
    save_edit(context, activity, {"completed_at": completed_at})

    retract_completion(session, previous_completion)
    apply_completion(session, activity, parents)
    # Editing an old follow-up must not advance a lead that was reopened since.
    if previous_completion is None or "lead_id" in new_parent_ids:
        record_follow_up(activity, parents)
    if new_owner_id:
        notify_new_owner(context, new_owner_id, [activity], activity.subject)
    return activity


def delete_activity(context: Context, activity_id: UUID, version: int) -> None:
    parents = lock_current_parents(context.session, get_readable_record(context, Activity, activity_id))
    activity = lock_writable_record(context, Activity, activity_id)
    check_version(activity, version, ActivityRead)
    completion = get_completion(activity, parents)
    context.session.delete(activity)
    context.session.flush()
    retract_completion(context.session, completion)
