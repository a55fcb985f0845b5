from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from quotaline.companies.schemas import CompanyRead
from quotaline.core.localization import Language
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Name,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    check_email_syntax,
)
from quotaline.territories.schemas import MembershipIds
from quotaline.users.models import Role

UserEmail = Annotated[
    str, StringConstraints(min_length=1, max_length=254, to_lower=True), AfterValidator(check_email_syntax)
]


class UserRead(EditableRecordRead):
    company_id: UUID
    display_name: str
    email: str
    role: Role
    territory_ids: list[UUID]
    active: bool
    first_signed_in_at: datetime | None


class ProfileRead(UserRead):
    company: CompanyRead
    language: Language = Field(description="Of mail, and of the messages about integrations.")


class ProfileUpdate(RequestSchema):
    language: Language


class UserCreate(RecordCreate):
    display_name: Name
    email: UserEmail
    role: Role = Role.REP
    territory_ids: MembershipIds = Field(default_factory=list)


class UserUpdate(RecordUpdate):
    display_name: Name = OMITTED
    email: UserEmail = OMITTED
    role: Role = OMITTED
    territory_ids: MembershipIds = OMITTED
    active: bool = OMITTED


class UserListParams(ListParams):
    role: list[Role] | None = None
    active: bool | None = None
    territory_id: UUID | None = None
    has_signed_in: bool | None = None
