from uuid import UUID

from quotaline.core.schemas import EditableRecordRead


class DocumentRead(EditableRecordRead):
    customer_id: UUID
    opportunity_id: UUID | None
    title: str
    url: str
    created_by_id: UUID
