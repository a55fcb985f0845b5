from sqlalchemy import event
from sqlalchemy.orm import Session

from quotaline.activities.models import Activity
from quotaline.core.database import run_after_commit
from quotaline.photos.storage import delete_activity_directory


@event.listens_for(Session, "persistent_to_deleted")
def delete_photos_with_visit(session: Session, record: object) -> None:
    if isinstance(record, Activity):
        activity_id = record.id
        run_after_commit(session, lambda: delete_activity_directory(activity_id))
