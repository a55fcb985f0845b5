"""An export takes its list's filters. It returns every match, oldest first, so paging does not apply."""

from typing import Literal

from pydantic import Field

from quotaline.activities.schemas import ActivityListParams
from quotaline.core.schemas import RequestSchema
from quotaline.customers.schemas import CustomerListParams
from quotaline.leads.schemas import LeadListParams
from quotaline.opportunities.schemas import OpportunityListParams


class ExportParams(RequestSchema):
    decimal_mark: Literal["point", "comma"] = Field(
        default="point", description="`comma` also separates cells with semicolons, as Excel then expects."
    )


class LeadExportParams(LeadListParams, ExportParams):
    pass


class CustomerExportParams(CustomerListParams, ExportParams):
    pass


class OpportunityExportParams(OpportunityListParams, ExportParams):
    pass


class ActivityExportParams(ActivityListParams, ExportParams):
    pass
