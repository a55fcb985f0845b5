from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from quotaline.core.money import Money
from quotaline.core.schemas import Schema
from quotaline.integrations.models import PinnedItemKind


class PinnedItemRead(Schema):
    id: UUID
    kind: PinnedItemKind
    title: str = Field(description="A notice's headline, or the employee who asks for an approval.")
    summary: str = Field(description="A notice's text, or the type of leave.")
    url: str | None
    amount: Money | None
    currency: str | None = Field(description="Null when the source system does not reveal it.")
    start_date: date | None
    end_date: date | None
    published_at: datetime | None
