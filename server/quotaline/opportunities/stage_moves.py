"""What entering a stage does to an opportunity and to its history."""

from datetime import datetime

from sqlalchemy import Select

from quotaline.access.context import Context
from quotaline.access.visibility import select_visible
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.opportunities.models import Opportunity, StageChange
from quotaline.opportunities.schemas import StageChangeListParams, StageChangeRead
from quotaline.stages.models import Stage, StageKind


def enter_stage(
    opportunity: Opportunity, stage: Stage, entered_at: datetime, probability: int | None
) -> None:
    opportunity.stage_id = stage.id
    opportunity.stage_entered_at = entered_at
    opportunity.last_activity_at = max(opportunity.last_activity_at, entered_at)
    opportunity.probability = stage.default_probability if probability is None else probability
    opportunity.closed_at = None if stage.kind is StageKind.OPEN else entered_at
    if stage.kind is StageKind.OPEN:
        opportunity.last_open_stage_id = None
    if stage.kind is not StageKind.LOST:
        opportunity.lost_reason = None


def record_stage_change(
    context: Context, opportunity: Opportunity, source: Stage, destination: Stage
) -> None:
    if source.kind is StageKind.OPEN and destination.kind is not StageKind.OPEN:
        opportunity.last_open_stage_id = source.id
    context.session.add(
        StageChange(
            company_id=opportunity.company_id,
            opportunity_id=opportunity.id,
            opportunity_title=opportunity.title,
            customer_id=opportunity.customer_id,
            customer_name=opportunity.customer_name,
            owner_id=context.user.id,
            from_stage_id=source.id,
            from_stage_name=source.name,
            to_stage_id=destination.id,
            to_stage_name=destination.name,
            to_stage_kind=destination.kind,
            amount=opportunity.amount,
            currency=opportunity.currency,
            occurred_at=opportunity.stage_entered_at,
        )
    )


def select_stage_changes(context: Context, params: StageChangeListParams) -> Select[StageChange]:
    return select_visible(context, StageChange).where(
        *build_field_filters(StageChange, params, "opportunity_id", "customer_id")
    )


def list_stage_changes(context: Context, params: StageChangeListParams) -> Page[StageChangeRead]:
    statement = select_stage_changes(context, params)
    sort_columns = {"occurredAt": StageChange.occurred_at}
    return fetch_page(context.session, StageChange, statement, params, StageChangeRead, sort_columns)
