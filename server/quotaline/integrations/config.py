"""The base class and field types of connector settings. An empty string means not set."""

from typing import Annotated, ClassVar

import httpx
from pydantic import AfterValidator, ConfigDict, StringConstraints

from quotaline.core.schemas import RequestSchema
from quotaline.integrations.models import IntegrationKind

MAX_PORT = 65535


def is_web_url(value: str) -> bool:
    """Credentials in a URL are refused, because addresses are stored and shown unencrypted."""
    try:
        url = httpx.URL(value)
        has_valid_host = bool(url.host) and "%" not in url.host
    except (httpx.InvalidURL, ValueError):
        return False
    has_valid_port = url.port is None or 0 < url.port <= MAX_PORT
    return url.scheme in ("http", "https") and has_valid_host and has_valid_port and not url.userinfo


def check_web_url(value: str) -> str:
    if value and not is_web_url(value):
        raise ValueError("must be an http or https address without a user name or password")
    return value


def join_url(base_url: str, path: str) -> str:
    return f"{base_url.rstrip('/')}/{path}"


Line = Annotated[str, StringConstraints(max_length=2000, pattern=r"^[^\x00-\x1f\x7f]*$")]
HeaderValue = Annotated[str, StringConstraints(max_length=2000, pattern=r"^[ -~]*$")]
WebUrl = Annotated[Line, AfterValidator(check_web_url)]


class ConnectorConfig(RequestSchema):
    model_config = ConfigDict(hide_input_in_errors=True, validate_by_name=False)

    kind: ClassVar[IntegrationKind]
    # Maps each secret to the fields that decide where it is sent, by their camelCase names.
    address_fields_by_secret: ClassVar[dict[str, tuple[str, ...]]]

    def get_required_fields(self) -> list[str]:
        """Return the camelCase names of the fields that the chosen options need."""
        raise NotImplementedError

    def find_missing_fields(self) -> list[str]:
        values = self.model_dump()
        return [name for name in self.get_required_fields() if not values[name]]

    def __repr_args__(self) -> list[tuple[str, object]]:
        # Keeps secrets out of logs and tracebacks.
        return []
