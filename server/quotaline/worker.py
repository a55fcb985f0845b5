"""Entry point of the Celery worker and of Celery beat."""

from quotaline.core.jobs import beat_schedule, celery_app
from quotaline.discovery import import_domain_modules, load_models

load_models()
import_domain_modules("tasks")
celery_app.conf.beat_schedule = beat_schedule

__all__ = ["celery_app"]
