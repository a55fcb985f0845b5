"""For 24 hours after routing moves a lead, its creator may write it but not read it.

The responses to those writes leave out the details, which the new owner may have changed.
"""

from collections.abc import Collection
from typing import Self

from pydantic import model_validator

from quotaline.access.context import Context
from quotaline.leads.models import Lead
from quotaline.leads.schemas import LeadRead


class RedactedLeadRead(LeadRead):
    @model_validator(mode="after")
    def clear_details(self) -> Self:
        self.phone = self.email = self.notes = ""
        self.disqualify_reason = self.due_at = None
        self.converted_customer_id = self.converted_opportunity_id = None
        return self


def get_read_schema(context: Context, lead: Lead) -> type[LeadRead]:
    return LeadRead if context.has_team_member(lead.owner_id) else RedactedLeadRead


def build_write_response(context: Context, lead: Lead, written_field_names: Collection[str]) -> LeadRead:
    written_values = {field_name: getattr(lead, field_name) for field_name in written_field_names}
    return get_read_schema(context, lead).model_validate(lead).model_copy(update=written_values)
