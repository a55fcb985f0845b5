"""The address behind "Open in analytics": a plain link, or a signed Metabase embedding."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import httpx
import jwt

from quotaline.access.context import Context
from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.analytics.config import AnalyticsConfig
from quotaline.integrations.config import join_url
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request, verify_reachability
from quotaline.integrations.storage import get_enabled_config
from quotaline.integrations.text import clean_text

# Metabase checks the token on every filter change, not only when the page opens.
LINK_LIFETIME = timedelta(minutes=30)
TOKEN_ALGORITHM = "HS256"
MAX_DASHBOARD_NAME_LENGTH = 80


def sign_dashboard_token(config: AnalyticsConfig, viewer_id: UUID) -> str:
    claims = {
        "resource": {"dashboard": config.dashboard_id},
        # One scalar, because Metabase disables a locked filter whose value is an empty array.
        "params": {"viewer_id": str(viewer_id)},
        "exp": get_current_time() + LINK_LIFETIME,
    }
    return jwt.encode(claims, jwt.Key.from_secret(config.secret, TOKEN_ALGORITHM), TOKEN_ALGORITHM)


def create_dashboard_link(context: Context) -> str:
    context.require_manager("open analytics")
    config = get_enabled_config(context.session, context.company.id, AnalyticsConfig)
    if config.provider == "link":
        return config.url
    return join_url(config.url, f"embed/dashboard/{sign_dashboard_token(config, context.user.id)}")


async def verify_dashboard(config: AnalyticsConfig, viewer_id: UUID) -> LocalizedText:
    if config.provider == "link":
        return await verify_reachability(config.url)
    url = join_url(config.url, f"api/embed/dashboard/{sign_dashboard_token(config, viewer_id)}")
    response = await send_request(httpx.Request("GET", url))
    response.require_success(
        {
            HTTPStatus.BAD_REQUEST: messages.METABASE_LINK_REFUSED,
            HTTPStatus.NOT_FOUND: messages.DASHBOARD_NOT_FOUND.format(dashboard_id=config.dashboard_id),
        }
    )
    match response.parse_json():
        case {"name": str(name)}:
            return messages.METABASE_VERIFIED.format(name=clean_text(name, MAX_DASHBOARD_NAME_LENGTH))
    raise ConnectorError(messages.NOT_METABASE.format(host=response.host))
