from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.users import invitations, profile, service
from quotaline.users.models import User
from quotaline.users.schemas import (
    ProfileRead,
    ProfileUpdate,
    UserCreate,
    UserListParams,
    UserRead,
    UserUpdate,
)

router = create_router("users")


@router.get("/me")
def get_profile(context: ReadContext) -> ProfileRead:
    return profile.build_profile(context)


@router.patch("/me")
def update_profile(context: WriteContext, body: ProfileUpdate) -> ProfileRead:
    profile.set_language(context, body.language)
    return profile.build_profile(context)


@router.get("/users")
def list_users(context: ReadContext, params: Annotated[UserListParams, Query()]) -> Page[UserRead]:
    return service.list_users(context, params)


@router.post("/users", status_code=201)
def create_user(context: WriteContext, body: UserCreate) -> UserRead:
    """Creating a user is the invitation: they can sign in from now on."""
    return UserRead.model_validate(service.create_user(context, body))


@router.get("/users/{id}")
def get_user(context: ReadContext, id: UUID) -> UserRead:
    return UserRead.model_validate(get_readable_record(context, User, id))


@router.patch("/users/{id}")
def update_user(context: WriteContext, id: UUID, body: UserUpdate) -> UserRead:
    """Users are never deleted. `active: false` deactivates one and ends their sessions."""
    return UserRead.model_validate(service.update_user(context, id, body))


@router.post("/users/{id}/invitation", status_code=204)
def resend_invitation(context: WriteContext, id: UUID) -> None:
    invitations.resend_invitation(context, id)
