import base64
from typing import Annotated, ClassVar

from pydantic import AfterValidator, StringConstraints

from quotaline.integrations.config import ConnectorConfig, HeaderValue, Line, WebUrl
from quotaline.integrations.models import IntegrationKind

SECRET_PREFIX = "whsec_"
RESERVED_HEADER_PREFIXES = ("webhook-", "content-", "transfer-", "host", "connection", "accept-encoding")


def decode_signing_key(secret: str) -> bytes:
    """A Standard Webhooks secret holds its key in base64. Any other text is its own key."""
    if not secret.startswith(SECRET_PREFIX):
        return secret.encode()
    encoded_key = secret.removeprefix(SECRET_PREFIX)
    return base64.b64decode(encoded_key + "=" * (-len(encoded_key) % 4), validate=True)


def check_signing_secret(secret: str) -> str:
    if secret and not decode_signing_key(secret):
        raise ValueError(f"{SECRET_PREFIX} must be followed by a base64 key")
    return secret


def check_header_name(name: str) -> str:
    if name.lower().startswith(RESERVED_HEADER_PREFIXES):
        raise ValueError("the webhook sets this header itself")
    return name


HeaderName = Annotated[
    str, StringConstraints(max_length=100, pattern=r"^[A-Za-z0-9_-]*$"), AfterValidator(check_header_name)
]


class WorkflowConfig(ConnectorConfig):
    kind = IntegrationKind.WORKFLOW
    address_fields_by_secret: ClassVar = {"secret": ("url",), "headerValue": ("url",)}

    url: WebUrl = ""
    secret: Annotated[Line, AfterValidator(check_signing_secret)] = ""
    header_name: HeaderName = ""
    header_value: HeaderValue = ""

    def get_required_fields(self) -> list[str]:
        return ["url", "secret", *(["headerValue"] if self.header_name else [])]
