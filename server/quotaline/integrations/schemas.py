from datetime import datetime

from pydantic import Field

from quotaline.core.schemas import RequestSchema, Schema, Version
from quotaline.integrations.models import IntegrationKind


class IntegrationRead(Schema):
    kind: IntegrationKind
    enabled: bool
    config: dict[str, str] = Field(description="The settings that are not secret.")
    stored_secrets: list[str] = Field(description="The names of the secrets that are set.")
    last_status: str | None = Field(description="In the caller's language.")
    last_check_ok: bool | None
    last_checked_at: datetime | None
    version: int


class IntegrationUpdate(RequestSchema):
    enabled: bool
    config: dict[str, str | int] = Field(
        default={}, description="A setting that is left out keeps its value; an empty string clears it."
    )
    version: Version | None = None


class ConnectionTestRead(Schema):
    ok: bool
    message: str = Field(description="In the caller's language.")
    missing_settings: list[str] = Field(
        default=[], exclude_if=lambda names: not names, description="The required settings that are not set."
    )


class IntegrationFeaturesRead(Schema):
    """What any user of the company may know about its integrations."""

    enabled_kinds: list[IntegrationKind]
    can_log_email: bool
    can_browse_documents: bool
