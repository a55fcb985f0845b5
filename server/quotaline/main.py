"""Entry point of the API: `uvicorn quotaline.main:app`."""

import gc

from quotaline.application import create_app
from quotaline.core.logs import configure_logging
from quotaline.core.settings import get_settings

configure_logging(get_settings().log_level)
app = create_app(get_settings().cors_origins)
# Otherwise each full collection, which a large response triggers, scans everything that start-up created.
gc.freeze()
