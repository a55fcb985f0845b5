from quotaline.core.errors import ApiError, RuleError
from quotaline.core.localization import LocalizedText
from quotaline.integrations.models import IntegrationKind


class ConnectorError(ApiError):
    """An outside call failed. `message` is for the company's admins and managers."""

    status_code = 424

    def __init__(self, message: LocalizedText) -> None:
        super().__init__("connector_failed", message.en)
        self.message = message


class IntegrationDisabledError(RuleError):
    def __init__(self, kind: IntegrationKind) -> None:
        super().__init__("integration_disabled", f"the {kind} integration is not set up for this")
