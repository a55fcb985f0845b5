"""The Celery application. Work that must happen is a row in PostgreSQL; a task only processes rows."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery
from sqlalchemy.orm import Session

from quotaline.core.database import run_after_commit
from quotaline.core.redis import REDIS_TIMEOUT_SECONDS
from quotaline.core.settings import get_settings


def build_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_namespace,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("quotaline")
celery_app.add_defaults(build_celery_configuration)
beat_schedule: dict[str, dict[str, Any]] = {}


def schedule_every(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register the decorated function as a task of the same name that beat starts every `interval`."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        task_name = function.__name__
        celery_app.task(name=task_name)(function)
        seconds = interval.total_seconds()
        beat_schedule[task_name] = {"task": task_name, "schedule": seconds, "options": {"expires": seconds}}
        return function

    return register_task


def enqueue_after_commit(session: Session, task_name: str, *arguments: str) -> None:
    """Wake a worker after the commit. The message is lost when Redis is down."""
    run_after_commit(session, lambda: celery_app.send_task(task_name, arguments, ignore_result=True))
