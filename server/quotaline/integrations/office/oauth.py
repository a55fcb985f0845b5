"""Fetches the mailbox's access token with the OAuth client-credentials grant."""

import httpx

from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request
from quotaline.integrations.office.config import OfficeConfig

TOKEN_TIMEOUT_SECONDS = 5.0


async def fetch_access_token(config: OfficeConfig) -> str:
    form = {
        "grant_type": "client_credentials",
        "client_id": config.oauth_client_id,
        "client_secret": config.oauth_client_secret,
        "scope": config.oauth_scope,
    }
    request = httpx.Request("POST", config.oauth_token_url, data=form, headers={"accept": "application/json"})
    response = await send_request(request, TOKEN_TIMEOUT_SECONDS)
    refusal = messages.OAUTH_CLIENT_REFUSED.format(host=response.host)
    response.require_success({400: refusal, 401: refusal})
    match response.parse_json():
        case {"access_token": str(access_token)}:
            return access_token
    raise ConnectorError(messages.ACCESS_TOKEN_MISSING.format(host=response.host))
