from typing import Annotated

from fastapi import Query

from quotaline.auth.dependencies import ReadContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.history import service
from quotaline.history.schemas import HistoryEntryRead, HistoryParams

router = create_router("history")


@router.get("/history")
def list_history(context: ReadContext, params: Annotated[HistoryParams, Query()]) -> Page[HistoryEntryRead]:
    return service.list_history(context, params)
