"""Selects the ids and times of one page of the feed, newest first.

A scan by time is fast when the caller reads many of the company's rows, and reads the whole table when they
read few. Starting from the caller's own records is the reverse. PostgreSQL misjudges which applies, so a
bounded scan runs first, and the other plan only when that scan does not fill the page.
"""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BooleanClauseList, Select, SQLColumnExpression, func, literal, select, tuple_, union
from sqlalchemy.sql import operators

from quotaline.access.context import Context
from quotaline.access.visibility import Filter, build_read_filter
from quotaline.activities.models import Activity, ActivityType
from quotaline.comments.models import Comment
from quotaline.core.errors import FieldError
from quotaline.core.pagination import build_field_filters, decode_cursor
from quotaline.feed.schemas import FeedFilter, FeedParams
from quotaline.opportunities.models import StageChange

MAX_SCANNED_ROW_COUNT = 4000

FeedModel = type[Activity | StageChange]
TimeColumn = SQLColumnExpression[Any]
EntrySelect = Select[datetime, UUID]


class FeedEntry(NamedTuple):
    occurred_at: datetime
    id: UUID


def parse_cursor(cursor: str) -> FeedEntry:
    try:
        return FeedEntry(*decode_cursor(cursor, datetime))
    except ValueError as error:
        raise FieldError("cursor", "invalid", "cursor is not a nextCursor of the feed") from error


def select_candidates(
    context: Context, params: FeedParams, model: FeedModel, time: TimeColumn
) -> EntrySelect:
    """Select the company's rows after the cursor, readable or not."""
    statement: EntrySelect = select(time.label("occurred_at"), model.id).where(
        model.company_id == context.company.id,
        time.is_not(None),
        *build_field_filters(model, params, "owner_id"),
    )
    if params.filter is FeedFilter.VISITS:
        statement = statement.where(Activity.type == ActivityType.VISIT)
    if params.cursor is not None:
        last_position = tuple_(*map(literal, parse_cursor(params.cursor)))
        statement = statement.where(tuple_(time, model.id) < last_position)
    return statement


def fetch_newest_entries(context: Context, params: FeedParams, statement: EntrySelect) -> list[FeedEntry]:
    newest_first = [column.desc() for column in statement.selected_columns]
    rows = context.session.execute(statement.order_by(*newest_first).limit(params.limit + 1))
    return [FeedEntry(*row) for row in rows]


def split_disjunction(condition: Filter) -> list[Filter]:
    if isinstance(condition, BooleanClauseList) and condition.operator is operators.or_:
        return [term for clause in condition.clauses for term in split_disjunction(clause)]
    return [condition]


def load_table_entries(
    context: Context, params: FeedParams, model: FeedModel, time: TimeColumn
) -> list[FeedEntry]:
    candidates = select_candidates(context, params, model, time)
    read_filter = build_read_filter(context, model)

    oldest_scanned_time = (
        candidates.with_only_columns(time).order_by(time.desc()).offset(MAX_SCANNED_ROW_COUNT).limit(1)
    )
    is_scanned = time >= oldest_scanned_time.correlate(None).scalar_subquery()
    entries = fetch_newest_entries(context, params, candidates.where(is_scanned, read_filter))
    if len(entries) > params.limit:
        return entries

    # On its own, each OR term of the filter can start from an index on the owner or the territory.
    readable_rows = union(*(candidates.where(term) for term in split_disjunction(read_filter))).subquery()
    return fetch_newest_entries(context, params, select(readable_rows.c.occurred_at, readable_rows.c.id))


def load_mention_entries(context: Context, params: FeedParams) -> list[FeedEntry]:
    """An activity appears once, at the caller's latest mention, whether or not it is completed."""
    latest_mentions = (
        select(Comment.activity_id, func.max(Comment.created_at).label("mentioned_at"))
        .where(Comment.mentions.contains([context.user.id]))
        .group_by(Comment.activity_id)
        .subquery()
    )
    statement = (
        select_candidates(context, params, Activity, latest_mentions.c.mentioned_at)
        .join_from(latest_mentions, Activity, Activity.id == latest_mentions.c.activity_id)
        .where(build_read_filter(context, Activity))
    )
    return fetch_newest_entries(context, params, statement)


def load_entries(context: Context, params: FeedParams) -> list[FeedEntry]:
    """Return up to `params.limit + 1` entries; the last one shows that another page exists."""
    if params.filter is FeedFilter.MENTIONS:
        return load_mention_entries(context, params)
    entries = []
    if params.filter is not FeedFilter.STAGES:
        entries += load_table_entries(context, params, Activity, Activity.completed_at)
    if params.filter is not FeedFilter.VISITS:
        entries += load_table_entries(context, params, StageChange, StageChange.occurred_at)
    return sorted(entries, reverse=True)[: params.limit + 1]
