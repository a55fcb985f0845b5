from uuid import UUID

from quotaline.core.schemas import EditableRecordRead


class ContactRead(EditableRecordRead):
    customer_id: UUID
    name: str
    title: str
    phone: str
    email: str
