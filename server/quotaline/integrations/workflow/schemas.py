from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from quotaline.core.schemas import Email, Name, Notes, Phone, RequestSchema, Schema, ShortText
from quotaline.users.models import Role


class WebhookUser(Schema):
    id: UUID
    display_name: str
    email: str
    role: Role
    territory_ids: list[UUID]


class RoutingProgressRead(Schema):
    attempt_count: int
    next_attempt_at: datetime | None = Field(description="Null when no automatic retry remains.")
    last_error: str | None


class RoutingResultRead(Schema):
    owner_id: UUID | None = Field(description="The owner that the engine chose. Null when it failed.")
    error: str | None


class InboundTokenCreate(RequestSchema):
    owner_id: UUID


class InboundTokenRead(Schema):
    url: str = Field(description="Where a website or the engine posts leads.")
    owner_id: UUID | None = Field(description="Null while no token exists.")
    created_at: datetime | None


class IssuedInboundTokenRead(InboundTokenRead):
    token: str = Field(description="Returned this once. The server stores only its hash.")


class InboundLeadCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a repeated request create nothing twice.")
    name: Name
    company: ShortText = ""
    phone: Phone = ""
    email: Email = ""
    notes: Notes = ""
    source: Literal["web", "workflow"] = "web"


class InboundLeadRead(Schema):
    id: UUID
