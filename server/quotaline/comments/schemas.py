from uuid import UUID

from quotaline.core.schemas import EditableRecordRead


class CommentRead(EditableRecordRead):
    activity_id: UUID
    author_id: UUID
    text: str
    mentions: list[UUID]
