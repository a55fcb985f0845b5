"""Selects the ids and times of one page of the feed, newest first."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, literal, select, tuple_, union_all

from quotaline.access.context import Context
from quotaline.access.visibility import build_visibility_filter
from quotaline.activities.models import Activity, ActivityType
from quotaline.comments.models import Comment
from quotaline.core.errors import FieldError
from quotaline.core.pagination import build_field_filters, decode_cursor
from quotaline.feed.schemas import FeedFilter, FeedParams
from quotaline.opportunities.models import StageChange


class FeedEntry(NamedTuple):
    occurred_at: datetime
    id: UUID


def parse_cursor(cursor: str) -> FeedEntry:
    try:
        return FeedEntry(*decode_cursor(cursor, datetime))
    except ValueError as error:
        raise FieldError("cursor", "invalid", "cursor is not a nextCursor of the feed") from error


def select_entries(
    context: Context, params: FeedParams, model: type[Activity | StageChange], time: SQLColumnExpression[Any]
) -> Select[datetime, UUID]:
    statement: Select[datetime, UUID] = select(time, model.id).where(
        time.is_not(None),
        build_visibility_filter(context, model),
        *build_field_filters(model, params, "owner_id"),
    )
    if params.cursor is not None:
        statement = statement.where(
            tuple_(time, model.id) < tuple_(*map(literal, parse_cursor(params.cursor)))
        )
    return statement.order_by(time.desc(), model.id.desc()).limit(params.limit + 1)


def select_mention_entries(context: Context, params: FeedParams) -> Select[datetime, UUID]:
    """An activity appears once, at the caller's latest mention, whether or not it is completed."""
    latest_mentions = (
        select(Comment.activity_id, func.max(Comment.created_at).label("mentioned_at"))
        .where(Comment.mentions.contains([context.user.id]))
        .group_by(Comment.activity_id)
        .subquery()
    )
    statement = select_entries(context, params, Activity, latest_mentions.c.mentioned_at)
    return statement.join_from(latest_mentions, Activity, Activity.id == latest_mentions.c.activity_id)


def select_sources(context: Context, params: FeedParams) -> list[Select[datetime, UUID]]:
    activities = select_entries(context, params, Activity, Activity.completed_at)
    stage_changes = select_entries(context, params, StageChange, StageChange.occurred_at)
    match params.filter:
        case FeedFilter.ALL:
            return [activities, stage_changes]
        case FeedFilter.VISITS:
            return [activities.where(Activity.type == ActivityType.VISIT)]
        case FeedFilter.STAGES:
            return [stage_changes]
        case FeedFilter.MENTIONS:
            return [select_mention_entries(context, params)]


def load_entries(context: Context, params: FeedParams) -> list[FeedEntry]:
    """Return up to `params.limit + 1` entries; the last one shows that another page exists."""
    rows = context.session.execute(union_all(*select_sources(context, params)))
    return sorted((FeedEntry(*row) for row in rows), reverse=True)[: params.limit + 1]
