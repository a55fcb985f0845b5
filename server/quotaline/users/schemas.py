from datetime import datetime
from uuid import UUID

from quotaline.companies.schemas import CompanyRead
from quotaline.core.schemas import EditableRecordRead
from quotaline.users.models import Role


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
