import asyncio
from collections.abc import Awaitable

from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import verify_reachability
from quotaline.integrations.office.compose import build_compose_link
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.mailbox import verify_mailbox
from quotaline.integrations.office.webdav import verify_webdav_root


async def run_check(label: str, check: Awaitable[str]) -> tuple[bool, str]:
    try:
        return True, f"{label}: {await check}"
    except ConnectorError as error:
        return False, f"{label}: {error.detail}"


async def verify_office_suite(config: OfficeConfig) -> str:
    """Check every part that is set up, and report each on a line of its own."""
    checks = []
    if config.composer != "mailto":
        checks.append(run_check("Composer", verify_reachability(build_compose_link(config, "", ""))))
    if config.has_mailbox:
        checks.append(run_check("Mailbox", verify_mailbox(config)))
    if config.webdav_url:
        checks.append(run_check("Documents", verify_webdav_root(config)))
    results = await asyncio.gather(*checks)
    message = "\n".join(line for _, line in results)
    if not all(is_ok for is_ok, _ in results):
        raise ConnectorError(message)
    return message
