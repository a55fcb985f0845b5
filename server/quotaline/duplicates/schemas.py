from uuid import UUID

from pydantic import Field

from quotaline.core.schemas import Email, Phone, RequestSchema, ShortText


class CustomerDuplicateParams(RequestSchema):
    name: ShortText = ""
    phone: Phone = ""
    excluded_id: UUID | None = Field(default=None, description="The record that is being edited.")


class LeadDuplicateParams(CustomerDuplicateParams):
    company: ShortText = ""
    email: Email = ""
