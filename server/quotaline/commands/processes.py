"""The background processes. Extra arguments go to Celery."""

from importlib import import_module

import click
from celery.signals import setup_logging

from quotaline.core.jobs import celery_app
from quotaline.core.logs import configure_logging
from quotaline.core.settings import get_settings

PASS_THROUGH_SETTINGS = {"ignore_unknown_options": True}


def start_celery(*arguments: str) -> None:
    # Read first, so that a missing setting is reported before Celery starts.
    log_level = get_settings().log_level
    # A receiver of this signal replaces Celery's own logging set-up.
    setup_logging.connect(lambda **_: configure_logging(log_level), weak=False)
    import_module("quotaline.worker")
    celery_app.start(["--quiet", *arguments])


@click.command("worker", context_settings=PASS_THROUGH_SETTINGS)
@click.argument("celery_arguments", nargs=-1)
def run_worker(celery_arguments: tuple[str, ...]) -> None:
    """Run a Celery worker. A deployment may have any number."""
    start_celery("worker", "--without-gossip", "--without-mingle", "--without-heartbeat", *celery_arguments)


@click.command("beat", context_settings=PASS_THROUGH_SETTINGS)
@click.argument("celery_arguments", nargs=-1)
def run_beat(celery_arguments: tuple[str, ...]) -> None:
    """Run Celery beat, which starts the periodic tasks. A deployment needs one."""
    start_celery("beat", *celery_arguments)
