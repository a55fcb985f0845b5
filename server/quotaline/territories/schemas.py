from uuid import UUID

from quotaline.core.schemas import EditableRecordRead


class TerritoryRead(EditableRecordRead):
    company_id: UUID
    name: str
    parent_id: UUID | None
    manager_id: UUID | None
    member_ids: list[UUID]
