from datetime import timedelta

from sqlalchemy import delete

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.idempotency import IDEMPOTENCY_RETENTION, StoredResponse
from quotaline.core.jobs import schedule_every
from quotaline.sync.manifests import delete_expired_manifests


@schedule_every(timedelta(hours=1))
def delete_expired_sync_state() -> None:
    now = get_current_time()
    with open_transaction() as session:
        delete_expired_manifests(session)
        session.execute(delete(StoredResponse).where(StoredResponse.created_at < now - IDEMPOTENCY_RETENTION))
