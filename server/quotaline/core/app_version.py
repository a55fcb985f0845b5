"""Asks an app older than MIN_APP_VERSION to update. The app keeps its queue and retries."""

import re

from fastapi import Request

from quotaline.core.errors import UpgradeRequiredError
from quotaline.core.settings import get_settings

APP_VERSION_HEADER = "X-App-Version"


def parse_version(version: str) -> list[int]:
    return [int(number) for number in re.findall(r"[0-9]{1,9}", version)[:3]]


def check_app_version(request: Request) -> None:
    """A client without the header is not the app, and is never refused."""
    app_version = request.headers.get(APP_VERSION_HEADER)
    min_app_version = get_settings().min_app_version
    if app_version and min_app_version and parse_version(app_version) < parse_version(min_app_version):
        raise UpgradeRequiredError(
            "update_required", f"{APP_VERSION_HEADER} must be at least {min_app_version}"
        )
