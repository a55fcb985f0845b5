from typing import ClassVar, Literal

from pydantic import Field

from quotaline.integrations.config import ConnectorConfig, Line, WebUrl
from quotaline.integrations.models import IntegrationKind


class AnalyticsConfig(ConnectorConfig):
    kind = IntegrationKind.ANALYTICS
    address_fields_by_secret: ClassVar = {"secret": ("url",)}

    provider: Literal["link", "metabase"] = "link"
    url: WebUrl = ""
    dashboard_id: int | None = Field(default=None, ge=1, le=2**31 - 1)
    secret: Line = ""

    def get_required_fields(self) -> list[str]:
        return ["url", "dashboardId", "secret"] if self.provider == "metabase" else ["url"]
