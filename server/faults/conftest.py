import os
import secrets
import tempfile
from pathlib import Path

import httpx
import pytest

from faults.deployment import Deployment
from quotaline.core.settings import get_settings
from quotaline.discovery import load_models
from tests.support.organization import create_organization

REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="session")
def deployment():
    # pytest's own temporary directories are closed to the user that PostgreSQL may run as.
    with tempfile.TemporaryDirectory(prefix="quotaline-faults-") as directory:
        deployment = Deployment(Path(directory))
        os.environ.update(deployment.settings)
        get_settings.cache_clear()
        load_models()
        try:
            deployment.start_empty_storage()
            deployment.start_application()
            yield deployment
        finally:
            deployment.kill_all()


@pytest.fixture
def org(deployment):
    """Its actors call the second API process, on a new connection for each request."""
    with httpx.Client(
        base_url=deployment.api_urls[1],
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        yield create_organization(client, slug=f"acme-{secrets.token_hex(4)}")
