from typing import Annotated, Any

from fastapi import Depends, Query
from fastapi.responses import StreamingResponse
from sqlalchemy import Select

from quotaline.access.context import Context
from quotaline.activities.models import Activity
from quotaline.activities.service import select_activities
from quotaline.auth.dependencies import ReadContext
from quotaline.contacts.models import Contact
from quotaline.core.clock import get_current_date
from quotaline.core.models import Record
from quotaline.core.routing import create_router
from quotaline.customers.models import Customer
from quotaline.customers.service import select_customers
from quotaline.exports import columns
from quotaline.exports.csv_stream import ExportColumn, stream_csv
from quotaline.exports.schemas import (
    ActivityExportParams,
    CustomerExportParams,
    ExportParams,
    LeadExportParams,
    OpportunityExportParams,
)
from quotaline.leads.models import Lead
from quotaline.leads.service import select_leads
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.service import select_opportunities

router = create_router("exports", "/exports")


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


async def get_export_context(context: ReadContext) -> Context:
    context.require_manager("export records")
    return context


ExportContext = Annotated[Context, Depends(get_export_context)]


def build_response(
    context: Context,
    model: type[Record],
    statement: Select[Any],
    export_columns: list[ExportColumn],
    params: ExportParams,
) -> CsvResponse:
    file_name = f"{model.__tablename__}-{get_current_date(context.company.time_zone)}.csv"
    return CsvResponse(
        stream_csv(context, statement.order_by(model.created_at, model.id), export_columns, params),
        headers={"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"},
    )


@router.get("/leads", response_class=CsvResponse)
def export_leads(context: ExportContext, params: Annotated[LeadExportParams, Query()]) -> CsvResponse:
    return build_response(
        context, Lead, select_leads(context, params), columns.build_lead_columns(context), params
    )


@router.get("/customers", response_class=CsvResponse)
def export_customers(context: ExportContext, params: Annotated[CustomerExportParams, Query()]) -> CsvResponse:
    statement = select_customers(context, params)
    return build_response(context, Customer, statement, columns.build_customer_columns(context), params)


@router.get("/contacts", response_class=CsvResponse)
def export_contacts(context: ExportContext, params: Annotated[CustomerExportParams, Query()]) -> CsvResponse:
    """The contacts of the customers that the filters match."""
    statement = select_customers(context, params).join(Contact, Contact.customer_id == Customer.id)
    return build_response(context, Contact, statement, columns.build_contact_columns(), params)


@router.get("/opportunities", response_class=CsvResponse)
def export_opportunities(
    context: ExportContext, params: Annotated[OpportunityExportParams, Query()]
) -> CsvResponse:
    statement = select_opportunities(context, params)
    return build_response(context, Opportunity, statement, columns.build_opportunity_columns(context), params)


@router.get("/activities", response_class=CsvResponse)
def export_activities(
    context: ExportContext, params: Annotated[ActivityExportParams, Query()]
) -> CsvResponse:
    statement = select_activities(context, params)
    return build_response(context, Activity, statement, columns.build_activity_columns(context), params)
