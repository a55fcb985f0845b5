from typing import Annotated

from fastapi import Query

from quotaline.auth.dependencies import ReadContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.feed import service
from quotaline.feed.schemas import FeedItemRead, FeedParams

router = create_router("feed", "/feed")


@router.get("")
def list_feed_items(context: ReadContext, params: Annotated[FeedParams, Query()]) -> Page[FeedItemRead]:
    return service.list_feed_items(context, params)
