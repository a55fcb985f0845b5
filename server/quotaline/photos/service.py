"""A visit's `photo_urls` is the list of its photos. A photo changes `updated_at`, never `version`."""

from typing import BinaryIO
from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record, lock_writable_record
from quotaline.activities.models import Activity, ActivityType
from quotaline.core.database import run_after_commit
from quotaline.core.errors import FieldError, NotFoundError, RuleError
from quotaline.photos.images import encode_photo
from quotaline.photos.storage import PhotoSize, delete_photo_files, get_photo_path, write_photo_files

MAX_PHOTOS_PER_VISIT = 10


def build_photo_url(activity_id: UUID, photo_id: UUID) -> str:
    return f"/activities/{activity_id}/photos/{photo_id}"


def add_photo(context: Context, activity_id: UUID, photo_id: UUID, file: BinaryIO) -> Activity:
    get_readable_record(context, Activity, activity_id)
    # Encoding precedes the row lock, so that a check-out never waits for it.
    photo = encode_photo(file)
    activity = lock_writable_record(context, Activity, activity_id)
    photo_url = build_photo_url(activity_id, photo_id)
    if photo_url in activity.photo_urls:
        return activity
    if activity.type is not ActivityType.VISIT:
        raise RuleError("visit_only", f"photos are for visits; type is {activity.type}")
    if len(activity.photo_urls) >= MAX_PHOTOS_PER_VISIT:
        raise FieldError("file", "too_many_photos", f"a visit holds at most {MAX_PHOTOS_PER_VISIT} photos")

    write_photo_files(activity_id, photo_id, photo)
    activity.photo_urls = [*activity.photo_urls, photo_url]
    context.session.flush()
    return activity


def read_photo(context: Context, activity_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes:
    activity = get_readable_record(context, Activity, activity_id)
    missing_error = NotFoundError(f"activity {activity_id} has no photo {photo_id}")
    if build_photo_url(activity_id, photo_id) not in activity.photo_urls:
        raise missing_error
    try:
        return get_photo_path(activity_id, photo_id, size).read_bytes()
    except FileNotFoundError as error:
        raise missing_error from error


def delete_photo(context: Context, activity_id: UUID, photo_id: UUID) -> None:
    """Deleting a photo that is already gone succeeds, so a retry needs no idempotency key."""
    activity = lock_writable_record(context, Activity, activity_id)
    photo_url = build_photo_url(activity_id, photo_id)
    activity.photo_urls = [url for url in activity.photo_urls if url != photo_url]
    run_after_commit(context.session, lambda: delete_photo_files(activity_id, photo_id))
