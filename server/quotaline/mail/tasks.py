from datetime import timedelta

from quotaline.core.jobs import schedule_every
from quotaline.mail.outbox import deliver_due_mail


@schedule_every(timedelta(seconds=30))
def send_due_mail() -> None:
    deliver_due_mail()
