from fastapi import Response

from quotaline.core.routing import create_router
from quotaline.health.schemas import HealthRead
from quotaline.health.service import check_health

router = create_router("health")


@router.get("/health", responses={503: {"model": HealthRead, "description": "The server cannot serve"}})
def get_health(response: Response) -> HealthRead:
    """Answers 200 with `degraded` while only Redis is down, because reads and writes still succeed."""
    health = check_health()
    if health.status == "unavailable":
        response.status_code = 503
    return health
