import asyncio
from collections.abc import Awaitable

from quotaline.core.localization import LocalizedText, join_lines
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import verify_reachability
from quotaline.integrations.office.compose import build_compose_link
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.mailbox import verify_mailbox
from quotaline.integrations.office.webdav import verify_webdav_root


async def run_check(template: LocalizedText, check: Awaitable[LocalizedText]) -> tuple[bool, LocalizedText]:
    try:
        return True, template.format(result=await check)
    except ConnectorError as error:
        return False, template.format(result=error.message)


async def verify_office_suite(config: OfficeConfig) -> LocalizedText:
    """Check every part that is set up, and report each on a line of its own."""
    checks = []
    if config.composer != "mailto":
        compose_link = build_compose_link(config, "", "")
        checks.append(run_check(messages.COMPOSER_RESULT, verify_reachability(compose_link)))
    if config.has_mailbox:
        checks.append(run_check(messages.MAILBOX_RESULT, verify_mailbox(config)))
    if config.webdav_url:
        checks.append(run_check(messages.DOCUMENTS_RESULT, verify_webdav_root(config)))
    results = await asyncio.gather(*checks)
    message = join_lines([line for _, line in results])
    if not all(is_ok for is_ok, _ in results):
        raise ConnectorError(message)
    return message
