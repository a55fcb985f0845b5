from uuid import UUID

from sqlalchemy import Date, Numeric, Select, literal_column, update
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_reassignment,
    check_version,
    lock_readable_record,
    lock_writable_record,
    resolve_action_time,
    resolve_owner_id,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.activities.models import Activity
from quotaline.core.errors import FieldError
from quotaline.core.pagination import Page, SortColumns, fetch_page
from quotaline.customers.lifecycle import record_win
from quotaline.customers.models import Customer
from quotaline.documents.models import Document
from quotaline.leads.models import Lead
from quotaline.notifications.creation import notify_new_owner
from quotaline.opportunities import stage_rules
from quotaline.opportunities.filters import build_opportunity_filters
from quotaline.opportunities.line_items import derive_amount, replace_line_items
from quotaline.opportunities.models import AMOUNT_ORDER, EXPECTED_CLOSE_ORDER, Opportunity, StageChange
from quotaline.opportunities.schemas import (
    OpportunityCreate,
    OpportunityListParams,
    OpportunityRead,
    OpportunityUpdate,
)
from quotaline.opportunities.stage_moves import enter_stage, record_stage_change
from quotaline.stages.models import Stage, StageKind
from quotaline.stages.queries import load_stages
from quotaline.targets.closing import queue_target_recomputation

SORT_COLUMNS: SortColumns = {
    "stageEnteredAt": Opportunity.stage_entered_at,
    "expectedClose": literal_column(EXPECTED_CLOSE_ORDER, Date),
    "amount": literal_column(AMOUNT_ORDER, Numeric),
}
PLAIN_FIELDS = {"title", "amount", "currency", "probability", "expected_close", "owner_id", "lost_reason"}


def select_opportunities(context: Context, params: OpportunityListParams) -> Select[Opportunity]:
    return select_visible(context, Opportunity).where(*build_opportunity_filters(context, params))


def list_opportunities(context: Context, params: OpportunityListParams) -> Page[OpportunityRead]:
    statement = select_opportunities(context, params)
    return fetch_page(context.session, Opportunity, statement, params, OpportunityRead, SORT_COLUMNS)


def create_opportunity(context: Context, body: OpportunityCreate) -> Opportunity:
    customer = lock_readable_record(context, Customer, body.customer_id)
    stages = load_stages(context.session, context.company.id)
    stage = stage_rules.get_stage(stages, body.stage_id or stages[0].id)
    created_at = resolve_action_time(context, body.occurred_at)
    opportunity = Opportunity(
        id=body.id,
        customer_id=customer.id,
        customer_name=customer.name,
        title=body.title,
        amount=body.amount,
        currency=body.currency or context.company.currency,
        line_items=[],
        expected_close=body.expected_close,
        owner_id=resolve_owner_id(context, body.owner_id),
        lost_reason=body.lost_reason,
        last_activity_at=created_at,
    )
    replace_line_items(context, opportunity, body.line_items)
    derive_amount(opportunity)
    stage_rules.check_lost_reason(stage, body.lost_reason)
    stage_rules.check_stage_entry(context, opportunity, stage, is_skip=stage is not stages[0])
    enter_stage(opportunity, stage, created_at, body.probability)

    add_record(context, opportunity, created_at)
    if stage.kind is StageKind.WON:
        record_win(context.session, customer.id, created_at)
        queue_target_recomputation(context.session, opportunity)
    notify_new_owner(context, opportunity.owner_id, [opportunity], opportunity.title)
    return opportunity


def apply_field_changes(context: Context, opportunity: Opportunity, body: OpportunityUpdate) -> None:
    previous_value = (opportunity.amount, opportunity.currency)
    for field_name in body.model_fields_set & PLAIN_FIELDS:
        setattr(opportunity, field_name, getattr(body, field_name))
    if "line_items" in body.model_fields_set:
        replace_line_items(context, opportunity, body.line_items)
    elif opportunity.line_items and opportunity.amount != previous_value[0]:
        raise FieldError("amount", "amount_from_line_items", "amount is the total of lineItems; edit those")
    derive_amount(opportunity)
    if (opportunity.amount, opportunity.currency) != previous_value:
        stage_rules.check_closing_month_is_current(context, opportunity, "change the amount")


def move_opportunity(
    context: Context, opportunity: Opportunity, stages: list[Stage], body: OpportunityUpdate
) -> None:
    source = stage_rules.get_stage(stages, opportunity.stage_id)
    destination = stage_rules.get_stage(stages, body.stage_id)
    stage_rules.check_closing_month_is_current(context, opportunity, "reopen the opportunity")
    is_skip = not stage_rules.is_single_step(stages, opportunity, destination)
    stage_rules.check_stage_entry(context, opportunity, destination, is_skip=is_skip)
    enter_stage(opportunity, destination, resolve_action_time(context, body.occurred_at), body.probability)
    record_stage_change(context, opportunity, source, destination)


def update_opportunity(context: Context, opportunity_id: UUID, body: OpportunityUpdate) -> Opportunity:
    session = context.session
    opportunity = lock_writable_record(context, Opportunity, opportunity_id)
    new_owner_id = check_reassignment(context, opportunity.owner_id, body.get_changes())
    check_version(opportunity, body.version, OpportunityRead)
    stages = load_stages(session, context.company.id)
    source = stage_rules.get_stage(stages, opportunity.stage_id)
    destination = stage_rules.get_stage(stages, body.stage_id or source.id)
    stage_rules.check_lost_reason(destination, body.lost_reason)

    previously_filled_fields = stage_rules.get_filled_fields(opportunity)
    # One flush in `save_edit` makes the whole edit one UPDATE and one history entry.
    with session.no_autoflush:
        apply_field_changes(context, opportunity, body)
        if destination is source:
            # A field that the stage came to require later does not block other edits.
            missing_fields = stage_rules.find_missing_fields(opportunity, source)
            cleared_fields = [name for name in missing_fields if name in previously_filled_fields]
            stage_rules.refuse_missing_fields(source, cleared_fields)
        else:
            move_opportunity(context, opportunity, stages, body)
    save_edit(context, opportunity, {})

    if "title" in body.model_fields_set:
        session.execute(
            update(StageChange)
            .where(StageChange.opportunity_id == opportunity.id, StageChange.opportunity_title != body.title)
            .values(opportunity_title=body.title)
        )
    if destination.kind is StageKind.WON and destination is not source:
        record_win(session, opportunity.customer_id, opportunity.stage_entered_at)
    if StageKind.WON in (source.kind, destination.kind):
        queue_target_recomputation(session, opportunity)
    if new_owner_id:
        notify_new_owner(context, new_owner_id, [opportunity], opportunity.title)
    return opportunity


def detach_opportunity(session: Session, opportunity_id: UUID) -> None:
    """Activities and documents stay on the customer, and a converted lead stays converted."""
    for column in (Lead.converted_opportunity_id, Activity.opportunity_id, Document.opportunity_id):
        session.execute(update(column.class_).where(column == opportunity_id).values({column: None}))


def delete_opportunity(context: Context, opportunity_id: UUID, version: int) -> None:
    opportunity = lock_writable_record(context, Opportunity, opportunity_id)
    check_version(opportunity, version, OpportunityRead)
    stage_rules.check_closing_month_is_current(context, opportunity, "delete the opportunity")
    if context.session.get_one(Stage, opportunity.stage_id).kind is StageKind.WON:
        queue_target_recomputation(context.session, opportunity)
    detach_opportunity(context.session, opportunity_id)
    context.session.delete(opportunity)
