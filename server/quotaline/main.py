"""Entry point of the API: `uvicorn quotaline.main:app`."""

from quotaline.application import create_app
from quotaline.core.settings import get_settings

app = create_app(get_settings().cors_origins)
