from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.core.pagination import Page, fetch_page
from quotaline.history.models import HistoryEntry
from quotaline.history.recording import TRACKED_FIELDS
from quotaline.history.schemas import HistoryEntryRead, HistoryParams

MODEL_BY_ENTITY = {model.__tablename__: model for model in TRACKED_FIELDS}


def list_history(context: Context, params: HistoryParams) -> Page[HistoryEntryRead]:
    record = get_readable_record(context, MODEL_BY_ENTITY[params.entity], params.record_id)
    statement = select(HistoryEntry).where(
        HistoryEntry.company_id == context.company.id,
        HistoryEntry.record_id == record.id,
        # Clients choose ids, so a record of another entity can have the same one.
        HistoryEntry.entity == params.entity,
    )
    return fetch_page(context.session, HistoryEntry, statement, params, HistoryEntryRead)
