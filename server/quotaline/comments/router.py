from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.activities.models import Activity
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.comments import mentions, service
from quotaline.comments.models import Comment
from quotaline.comments.schemas import CommentCreate, CommentListParams, CommentRead, CommentUpdate
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.users.schemas import UserRead

router = create_router("comments")


@router.get("/comments")
def list_comments(context: ReadContext, params: Annotated[CommentListParams, Query()]) -> Page[CommentRead]:
    return service.list_comments(context, params)


@router.post("/comments", status_code=201)
def create_comment(context: WriteContext, body: CommentCreate) -> CommentRead:
    return CommentRead.model_validate(service.create_comment(context, body))


@router.get("/comments/{id}")
def get_comment(context: ReadContext, id: UUID) -> CommentRead:
    return CommentRead.model_validate(get_readable_record(context, Comment, id))


@router.patch("/comments/{id}")
def update_comment(context: WriteContext, id: UUID, body: CommentUpdate) -> CommentRead:
    return CommentRead.model_validate(service.update_comment(context, id, body))


@router.delete("/comments/{id}", status_code=204)
def delete_comment(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_comment(context, id, version)


@router.get("/activities/{id}/mentionable-users")
def list_mentionable_users(context: ReadContext, id: UUID) -> list[UserRead]:
    activity = get_readable_record(context, Activity, id)
    return [UserRead.model_validate(user) for user in mentions.list_mentionable_users(context, activity)]
