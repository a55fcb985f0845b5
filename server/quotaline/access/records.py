"""Loads, creates and edits one record on a caller's behalf."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, func, select

from quotaline.access.context import Context
from quotaline.access.visibility import RecordT, build_read_filter, build_write_filter
from quotaline.core.clock import get_current_time
from quotaline.core.errors import ConflictError, FieldError, ForbiddenError, NotFoundError
from quotaline.core.models import EditableRecord, Versioned
from quotaline.core.query_plans import mark_key_lookup
from quotaline.core.schemas import EditableRecordRead
from quotaline.users.models import User

MAX_REP_BACKDATING = timedelta(days=14)

EditableT = TypeVar("EditableT", bound=EditableRecord)


def load_permitted_record(
    context: Context, model: type[RecordT], record_id: UUID, statement: Select[RecordT, bool]
) -> RecordT:
    statement = statement.where(model.id == record_id, model.company_id == context.company.id)
    row = context.session.execute(mark_key_lookup(statement)).first()
    if row is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    record, is_permitted = row
    if not is_permitted:
        raise ForbiddenError(f"{model.__name__} {record_id} is outside the caller's scope")
    return record


def get_readable_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    """Raise 404 for an unknown id or another company's, and 403 outside the caller's scope."""
    return load_permitted_record(context, model, record_id, select(model, build_read_filter(context, model)))


def lock_readable_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    """Lock a parent whose values are copied to a child, or which the child's write updates."""
    statement = add_row_lock(select(model, build_read_filter(context, model)), model)
    return load_permitted_record(context, model, record_id, statement)


def lock_writable_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    statement = add_row_lock(select(model, build_write_filter(context, model)), model)
    return load_permitted_record(context, model, record_id, statement)


def add_row_lock(statement: Select[RecordT, bool], model: type[RecordT]) -> Select[RecordT, bool]:
    # FOR NO KEY UPDATE does not block inserts that only reference the row.
    return statement.with_for_update(key_share=True, of=model).execution_options(populate_existing=True)


def check_version(record: Versioned, version: int, read_schema: type[EditableRecordRead]) -> None:
    if record.version != version:
        raise ConflictError(
            "version_conflict",
            f"version {version} is stale; current version is {record.version}",
            current_record=read_schema.model_validate(record),
        )


def add_record(context: Context, record: EditableT, occurred_at: datetime | None = None) -> EditableT:
    """Insert `record` into the caller's company. An id that exists raises 409 `duplicate_id`."""
    record.company_id = context.company.id
    record.updated_by_id = context.user.id
    record.created_at = resolve_action_time(context, occurred_at)
    context.session.add(record)
    context.session.flush()
    return record


def save_edit(context: Context, record: Versioned, changes: Mapping[str, object]) -> None:
    """Apply `changes` as one user edit, together with attributes that are already assigned."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    count_edit(context, record)
    context.session.flush()


def build_edit_values(context: Context, target: Versioned | type[Versioned]) -> dict[str, object]:
    """Return what counts one user edit: values for a record, or SQL for a bulk update of a model."""
    floor = context.company.version_floor
    version = (
        max(target.version, floor) if isinstance(target, Versioned) else func.greatest(target.version, floor)
    )
    return {"version": version + 1, "updated_by_id": context.user.id}


def count_edit(context: Context, record: Versioned) -> None:
    for field_name, value in build_edit_values(context, record).items():
        setattr(record, field_name, value)


def resolve_action_time(context: Context, occurred_at: datetime | None) -> datetime:
    """Return when the user acted: never in the future, and for a rep within MAX_REP_BACKDATING."""
    now = get_current_time()
    if occurred_at is None or occurred_at > now:
        return now
    return occurred_at if context.has_manager_rights else max(occurred_at, now - MAX_REP_BACKDATING)


def resolve_owner_id(context: Context, owner_id: UUID | None, field_name: str = "ownerId") -> UUID:
    """Return the owner for a new or reassigned record: the caller, or an active user in their team."""
    if owner_id is None or owner_id == context.user.id:
        return context.user.id
    context.require_manager("assign a record to another user")
    owner = get_readable_record(context, User, owner_id)
    if not context.has_team_member(owner.id):
        raise ForbiddenError(f"{field_name} {owner_id} is outside the caller's team")
    if not owner.active:
        raise FieldError(field_name, "user_inactive", f"{field_name} {owner_id} is a deactivated user")
    return owner.id


def check_reassignment(
    context: Context, current_owner_id: UUID, changes: Mapping[str, object]
) -> UUID | None:
    """Return the new owner's id when `changes` reassign the record and the caller may do so."""
    owner_id = changes.get("owner_id")
    if not isinstance(owner_id, UUID) or owner_id == current_owner_id:
        return None
    context.require_manager("reassign a record")
    return resolve_owner_id(context, owner_id)
