from datetime import timedelta

from quotaline.core.database import open_transaction
from quotaline.core.jobs import schedule_every
from quotaline.notifications.mention_mail import BATCH_SIZE, queue_due_mention_mail


@schedule_every(timedelta(minutes=1))
def mail_unread_mentions() -> None:
    processed_count = BATCH_SIZE
    while processed_count == BATCH_SIZE:
        with open_transaction() as session:
            processed_count = queue_due_mention_mail(session)
