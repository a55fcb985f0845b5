from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Form, Path, Response, UploadFile

from quotaline.activities.schemas import ActivityRead
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.routing import create_router
from quotaline.photos import service
from quotaline.photos.storage import PhotoSize

# A photo never changes, and no cache may hand it to another session.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=86400",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

PhotoId = Annotated[UUID, Path(alias="photoId")]

router = create_router("photos", "/activities/{id}/photos")


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("", status_code=201)
def upload_photo(
    context: WriteContext,
    id: UUID,
    file: UploadFile,
    photo_id: Annotated[
        UUID | None, Form(alias="photoId", description="Repeating an id stores nothing twice.")
    ] = None,
) -> ActivityRead:
    return ActivityRead.model_validate(service.add_photo(context, id, photo_id or uuid4(), file.file))


@router.get("/{photoId}", response_class=JpegResponse)
def get_photo(
    context: ReadContext, id: UUID, photo_id: PhotoId, size: PhotoSize = PhotoSize.FULL
) -> Response:
    return JpegResponse(service.read_photo(context, id, photo_id, size), headers=PHOTO_HEADERS)


@router.delete("/{photoId}", status_code=204)
def delete_photo(context: WriteContext, id: UUID, photo_id: PhotoId) -> None:
    service.delete_photo(context, id, photo_id)
