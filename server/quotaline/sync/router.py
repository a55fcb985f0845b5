from quotaline.auth.dependencies import ReadContext
from quotaline.core.routing import create_router
from quotaline.sync import service
from quotaline.sync.schemas import SyncRead

router = create_router("sync")


@router.get("/sync")
def pull_changes(context: ReadContext, since: str | None = None) -> SyncRead:
    return service.pull_changes(context, since)
