from quotaline.auth.dependencies import ReadContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.integrations.administration import items
from quotaline.integrations.administration.schemas import PinnedItemRead

router = create_router("integrations")


@router.get("/pinned-items")
def list_pinned_items(context: ReadContext) -> Page[PinnedItemRead]:
    pinned_items = [PinnedItemRead.model_validate(item) for item in items.list_pinned_items(context)]
    return Page(items=pinned_items, next_cursor=None)
