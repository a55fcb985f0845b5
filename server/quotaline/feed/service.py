"""The team stream: completed activities, visit results and stage changes."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.visibility import RecordT, build_id_filter, select_visible
from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.core.pagination import Page, encode_cursor
from quotaline.feed.entries import load_entries
from quotaline.feed.schemas import FeedItemRead, FeedParams
from quotaline.opportunities.models import Opportunity, StageChange

LATEST_COMMENT_COUNT = 2


@dataclass
class Thread:
    latest_comments: list[Comment] = field(default_factory=list)
    comment_count: int = 0


def load_records_by_id(context: Context, model: type[RecordT], ids: Iterable[UUID]) -> dict[UUID, RecordT]:
    statement = select_visible(context, model).where(build_id_filter(model.id, ids))
    return {record.id: record for record in context.session.scalars(statement)}


def load_threads(session: Session, activity_ids: Iterable[UUID]) -> defaultdict[UUID, Thread]:
    newest_first = (Comment.created_at.desc(), Comment.id.desc())
    ranks = (
        select(
            Comment.id,
            func.row_number().over(partition_by=Comment.activity_id, order_by=newest_first).label("rank"),
            func.count().over(partition_by=Comment.activity_id).label("comment_count"),
        )
        .where(build_id_filter(Comment.activity_id, activity_ids))
        .subquery()
    )
    statement = (
        select(Comment, ranks.c.comment_count)
        .join(ranks, ranks.c.id == Comment.id)
        .where(ranks.c.rank <= LATEST_COMMENT_COUNT)
        .order_by(ranks.c.rank.desc())
    )
    threads: defaultdict[UUID, Thread] = defaultdict(Thread)
    for comment, comment_count in session.execute(statement):
        threads[comment.activity_id].latest_comments.append(comment)
        threads[comment.activity_id].comment_count = comment_count
    return threads


def list_feed_items(context: Context, params: FeedParams) -> Page[FeedItemRead]:
    entries = load_entries(context, params)
    page_entries = entries[: params.limit]
    entry_ids = [entry.id for entry in page_entries]
    activities = load_records_by_id(context, Activity, entry_ids)
    stage_changes = load_records_by_id(context, StageChange, entry_ids)
    opportunity_ids = {id_: item.opportunity_id for id_, item in activities.items() if item.opportunity_id}
    opportunities = load_records_by_id(context, Opportunity, opportunity_ids.values())
    opportunities_by_activity_id = {id_: opportunities.get(value) for id_, value in opportunity_ids.items()}
    threads = load_threads(context.session, activities)

    items = [
        FeedItemRead.model_validate(
            {
                "id": entry.id,
                "occurred_at": entry.occurred_at,
                "activity": activities.get(entry.id),
                "stage_change": stage_changes.get(entry.id),
                "opportunity": opportunities_by_activity_id.get(entry.id),
                "latest_comments": threads[entry.id].latest_comments,
                "comment_count": threads[entry.id].comment_count,
            }
        )
        for entry in page_entries
        # A concurrent transaction may have deleted or reassigned the record since the first query.
        if entry.id in activities or entry.id in stage_changes
    ]
    next_cursor = encode_cursor(*page_entries[-1]) if len(entries) > params.limit else None
    return Page[FeedItemRead](items=items, next_cursor=next_cursor)
