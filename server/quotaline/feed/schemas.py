from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from quotaline.activities.schemas import ActivityRead
from quotaline.comments.schemas import CommentRead
from quotaline.core.money import Money
from quotaline.core.schemas import RequestSchema, Schema
from quotaline.opportunities.schemas import StageChangeRead


class FeedFilter(StrEnum):
    ALL = "all"
    VISITS = "visits"
    STAGES = "stages"
    MENTIONS = "mentions"


class FeedParams(RequestSchema):
    filter: FeedFilter = FeedFilter.ALL
    owner_id: UUID | None = Field(default=None, description="The activity's owner, or who moved the stage.")
    limit: int = Field(default=20, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=2000)


class FeedOpportunityRead(Schema):
    id: UUID
    title: str
    amount: Money | None
    currency: str


class FeedItemRead(Schema):
    """Exactly one of `activity` and `stageChange` is set, and `id` is its id."""

    id: UUID
    occurred_at: datetime
    activity: ActivityRead | None
    stage_change: StageChangeRead | None
    opportunity: FeedOpportunityRead | None = Field(
        description="The activity's, when the caller can read it."
    )
    latest_comments: list[CommentRead] = Field(description="Oldest first.")
    comment_count: int
