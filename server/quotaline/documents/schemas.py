from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import OMITTED, EditableRecordRead, RecordCreate, RecordUpdate, WithoutNul


def check_web_address(url: str) -> str:
    """The text is stored as typed. http is allowed for links into a company's own WebDAV server."""
    HttpUrl(url)
    return url


WebAddress = Annotated[
    str,
    StringConstraints(max_length=2000, pattern=r"^[Hh][Tt][Tt][Pp][Ss]?://[^\x00-\x20]+$"),
    AfterValidator(check_web_address),
]
Title = Annotated[str, StringConstraints(min_length=1, max_length=255), WithoutNul]


class DocumentRead(EditableRecordRead):
    customer_id: UUID
    opportunity_id: UUID | None
    title: str
    url: str
    created_by_id: UUID


class DocumentCreate(RecordCreate):
    customer_id: UUID | None = Field(
        default=None, description="Derived from `opportunityId` when that is set."
    )
    opportunity_id: UUID | None = None
    title: Title
    url: WebAddress


class DocumentUpdate(RecordUpdate):
    title: Title = OMITTED
    url: WebAddress = OMITTED


class DocumentListParams(ListParams):
    customer_id: UUID | None = None
    opportunity_id: UUID | None = None
