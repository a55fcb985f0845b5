from uuid import UUID

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Email,
    Name,
    Phone,
    RecordCreate,
    RecordUpdate,
    ShortText,
)


class ContactRead(EditableRecordRead):
    customer_id: UUID
    name: str
    title: str
    phone: str
    email: str


class ContactCreate(RecordCreate):
    customer_id: UUID
    name: Name
    title: ShortText = ""
    phone: Phone = ""
    email: Email = ""


class ContactUpdate(RecordUpdate):
    name: Name = OMITTED
    title: ShortText = OMITTED
    phone: Phone = OMITTED
    email: Email = OMITTED


class ContactListParams(ListParams):
    customer_id: UUID | None = None
