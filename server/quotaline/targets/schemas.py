from datetime import date
from uuid import UUID

from quotaline.core.money import Money
from quotaline.core.schemas import EditableRecordRead
from quotaline.targets.models import PeriodType


class TargetRead(EditableRecordRead):
    territory_id: UUID
    owner_user_id: UUID | None
    parent_target_id: UUID | None
    period_type: PeriodType
    period_start: date
    amount: Money
    currency: str
