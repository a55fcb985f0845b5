from typing import ClassVar, Literal

from quotaline.integrations.config import ConnectorConfig, HeaderValue, WebUrl
from quotaline.integrations.models import IntegrationKind


class AdministrationConfig(ConnectorConfig):
    kind = IntegrationKind.OA
    address_fields_by_secret: ClassVar = {"apiKey": ("url",), "apiSecret": ("url",)}

    provider: Literal["frappe", "feed"] = "frappe"
    url: WebUrl = ""
    api_key: HeaderValue = ""
    api_secret: HeaderValue = ""

    def get_required_fields(self) -> list[str]:
        return ["url", "apiKey", "apiSecret"] if self.provider == "frappe" else ["url"]
