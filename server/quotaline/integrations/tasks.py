from datetime import timedelta
from uuid import UUID

from quotaline.core.jobs import celery_app, schedule_every
from quotaline.integrations.administration.polling import poll_due_administration_systems
from quotaline.integrations.office.compose import delete_expired_compose_records
from quotaline.integrations.office.mail_logging import poll_due_mailboxes
from quotaline.integrations.workflow.queue import drain_routing_queue, route_next_batch

# How often beat looks for due rows. Each row holds its own schedule.
CHECK_INTERVAL = timedelta(seconds=10)


@celery_app.task(name="route_new_leads")
def route_new_leads(company_id: str) -> None:
    route_next_batch(UUID(company_id))


@schedule_every(CHECK_INTERVAL)
def route_due_leads() -> None:
    drain_routing_queue(time_budget=CHECK_INTERVAL)


@schedule_every(CHECK_INTERVAL)
def poll_mailboxes() -> None:
    poll_due_mailboxes()


@schedule_every(CHECK_INTERVAL)
def poll_administration_systems() -> None:
    poll_due_administration_systems()


@schedule_every(timedelta(hours=1))
def purge_compose_records() -> None:
    delete_expired_compose_records()
