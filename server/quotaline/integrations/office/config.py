from string import Formatter
from typing import Annotated, ClassVar, Literal

from pydantic import AfterValidator, Field, StringConstraints

from quotaline.core.schemas import Email
from quotaline.integrations.config import MAX_PORT, ConnectorConfig, Line, WebUrl
from quotaline.integrations.models import IntegrationKind

TEMPLATE_PLACEHOLDERS = {"to", "bcc", "subject", "mailto"}
IMAP_ADDRESS_FIELDS = ("imapHost", "imapPort", "imapSecurity")
IMAP_TLS_PORT = 993
IMAP_STARTTLS_PORT = 143


def check_compose_template(template: str) -> str:
    fields = [field for field in Formatter().parse(template) if field[1] is not None]
    names = {name for _, name, _, _ in fields}
    has_formatting = any(specification or conversion for _, _, specification, conversion in fields)
    if has_formatting or not names <= TEMPLATE_PLACEHOLDERS:
        raise ValueError("the only placeholders are {to}, {bcc}, {subject} and {mailto}")
    if "mailto" not in names and not {"bcc", "subject"} <= names:
        raise ValueError("an email is logged only if the template has {mailto}, or {bcc} and {subject}")
    return template


HostName = Annotated[str, StringConstraints(max_length=253, pattern=r"^([\w.-]*|[0-9A-Fa-f:]+)$")]


class OfficeConfig(ConnectorConfig):
    """Three independent parts: the composer, the logging mailbox and the WebDAV root."""

    kind = IntegrationKind.OFFICE
    address_fields_by_secret: ClassVar = {
        "imapPassword": IMAP_ADDRESS_FIELDS,
        "oauthClientSecret": ("oauthTokenUrl", *IMAP_ADDRESS_FIELDS),
        "webdavPassword": ("webdavUrl",),
    }

    composer: Literal["mailto", "roundcube", "nextcloud", "custom"] = "mailto"
    composer_url: WebUrl = ""
    compose_template: Annotated[WebUrl, AfterValidator(check_compose_template)] = ""

    mailbox_address: Email = ""
    imap_host: HostName = ""
    imap_port: int | None = Field(default=None, ge=1, le=MAX_PORT)
    imap_security: Literal["tls", "starttls", "none"] = "tls"
    imap_authentication: Literal["password", "oauth"] = "password"
    imap_username: Line = ""
    imap_password: Line = ""
    oauth_token_url: WebUrl = ""
    oauth_client_id: Line = ""
    oauth_client_secret: Line = ""
    oauth_scope: Line = ""

    webdav_url: WebUrl = ""
    webdav_username: Line = ""
    webdav_password: Line = ""

    @property
    def has_mailbox(self) -> bool:
        return bool(self.mailbox_address or self.imap_host)

    @property
    def imap_login(self) -> str:
        return self.imap_username or self.mailbox_address

    @property
    def effective_imap_port(self) -> int:
        return self.imap_port or (IMAP_TLS_PORT if self.imap_security == "tls" else IMAP_STARTTLS_PORT)

    def get_required_fields(self) -> list[str]:
        field_names = []
        if self.composer != "mailto":
            field_names.append("composeTemplate" if self.composer == "custom" else "composerUrl")
        is_blank = self.composer == "mailto" and not self.webdav_url
        if self.has_mailbox or is_blank:
            field_names += ["mailboxAddress", "imapHost"]
            if self.imap_authentication == "oauth":
                field_names += ["oauthTokenUrl", "oauthClientId", "oauthClientSecret", "oauthScope"]
            else:
                field_names.append("imapPassword")
        if self.webdav_username:
            field_names += ["webdavUrl", "webdavPassword"]
        return field_names
