"""Entry point of the API: `uvicorn quotaline.main:app`."""

from quotaline.application import create_app
from quotaline.core.logs import configure_logging
from quotaline.core.settings import get_settings

configure_logging(get_settings().log_level)
app = create_app(get_settings().cors_origins)
