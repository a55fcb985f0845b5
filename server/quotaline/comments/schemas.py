from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import OMITTED, EditableRecordRead, RecordCreate, RecordUpdate, WithoutNul

MAX_TEXT_LENGTH = 2000
MAX_MENTION_COUNT = 50

CommentText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH), WithoutNul]
Mentions = Annotated[
    list[UUID], Field(max_length=MAX_MENTION_COUNT), AfterValidator(lambda ids: list(dict.fromkeys(ids)))
]


class CommentRead(EditableRecordRead):
    activity_id: UUID
    author_id: UUID
    text: str
    mentions: list[UUID]


class CommentCreate(RecordCreate):
    activity_id: UUID
    text: CommentText
    mentions: Mentions = Field(default_factory=list)


class CommentUpdate(RecordUpdate):
    text: CommentText = OMITTED
    mentions: Mentions = OMITTED


class CommentListParams(ListParams):
    activity_id: list[UUID] | None = None
    author_id: UUID | None = None
