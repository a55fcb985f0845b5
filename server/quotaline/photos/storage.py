"""Photo files, at `MEDIA_DIRECTORY/photos/<activity id>/<photo id>.<size>.jpg`."""

import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from quotaline.core.settings import get_settings
from quotaline.photos.images import EncodedPhoto


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photos_directory() -> Path:
    return get_settings().media_directory / "photos"


def get_photo_path(activity_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return get_photos_directory() / str(activity_id) / f"{photo_id}.{size}.jpg"


def write_photo_files(activity_id: UUID, photo_id: UUID, photo: EncodedPhoto) -> None:
    for size, content in ((PhotoSize.FULL, photo.full), (PhotoSize.THUMBNAIL, photo.thumbnail)):
        path = get_photo_path(activity_id, photo_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            # The phone deletes its copy once the upload is acknowledged.
            file.flush()
            os.fsync(file.fileno())


def delete_photo_files(activity_id: UUID, photo_id: UUID) -> None:
    for size in PhotoSize:
        get_photo_path(activity_id, photo_id, size).unlink(missing_ok=True)


def delete_activity_directory(activity_id: UUID) -> None:
    directory = get_photos_directory() / str(activity_id)
    if directory.exists():
        shutil.rmtree(directory)
