"""Records every ORM edit of a tracked record. Bulk statements bypass it, so services assign attributes."""

from sqlalchemy import delete, event, tuple_
from sqlalchemy.orm import Session

from quotaline.history.models import HistoryEntry
from quotaline.history.recording import TRACKED_FIELDS, record_field_changes


@event.listens_for(Session, "before_flush")
def record_history(session: Session, _flush_context: object, _instances: object) -> None:
    for record in session.dirty:
        if type(record) in TRACKED_FIELDS:
            record_field_changes(session, record)
    deleted_keys = [
        (record.id, record.__tablename__) for record in session.deleted if type(record) in TRACKED_FIELDS
    ]
    if deleted_keys:
        entry_key = tuple_(HistoryEntry.record_id, HistoryEntry.entity)
        session.connection().execute(delete(HistoryEntry).where(entry_key.in_(deleted_keys)))
