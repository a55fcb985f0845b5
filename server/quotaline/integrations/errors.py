from quotaline.core.errors import ApiError, RuleError
from quotaline.integrations.models import IntegrationKind


class ConnectorError(ApiError):
    """An outside call failed. Admins read `detail`, so it never quotes a secret, a path or a reply."""

    status_code = 424

    def __init__(self, detail: str) -> None:
        super().__init__("connector_failed", detail)


class IntegrationDisabledError(RuleError):
    def __init__(self, kind: IntegrationKind) -> None:
        super().__init__("integration_disabled", f"the {kind} integration is not set up for this")
