from fastapi import Response

from quotaline.auth.dependencies import ReadContext
from quotaline.core.routing import create_router
from quotaline.sync import service
from quotaline.sync.modes import PullMode
from quotaline.sync.schemas import SyncRead

router = create_router("sync")


@router.get("/sync", response_model=SyncRead)
def pull_changes(
    context: ReadContext, since: str | None = None, mode: PullMode = PullMode.COMPLETE
) -> Response:
    # Serialized in this thread, because FastAPI would serialize a page on the event loop.
    page = service.pull_changes(context, since, mode)
    return Response(page.model_dump_json(), media_type="application/json")
