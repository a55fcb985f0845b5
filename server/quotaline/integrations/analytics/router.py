from quotaline.auth.dependencies import ReadContext
from quotaline.core.routing import create_router
from quotaline.integrations.analytics.links import create_dashboard_link
from quotaline.integrations.analytics.schemas import AnalyticsLinkRead

router = create_router("integrations")


@router.get("/integrations/analytics/link")
def get_analytics_link(context: ReadContext) -> AnalyticsLinkRead:
    return AnalyticsLinkRead(url=create_dashboard_link(context))
