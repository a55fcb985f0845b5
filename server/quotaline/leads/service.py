from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_reassignment,
    check_version,
    lock_readable_record,
    lock_writable_record,
    resolve_owner_id,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.activities.models import Activity
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.integrations.routing import request_routing
from quotaline.leads.models import Lead, LeadStatus, RoutingStatus
from quotaline.leads.redaction import get_read_schema
from quotaline.leads.schemas import LeadCountsRead, LeadCreate, LeadListParams, LeadRead, LeadUpdate
from quotaline.leads.transitions import check_not_converted, resolve_status_changes
from quotaline.notifications.creation import notify_new_owner

SORT_COLUMNS = {"name": build_name_sort_key(Lead), "dueAt": Lead.due_order}
FILTER_FIELD_NAMES = ("status", "source", "owner_id", "routing_status", "converted_customer_id")


def select_leads(context: Context, params: LeadListParams) -> Select[Lead]:
    statement = select_visible(context, Lead).where(*build_field_filters(Lead, params, *FILTER_FIELD_NAMES))
    if params.due_before is not None:
        statement = statement.where(Lead.due_at < params.due_before)
    if params.query:
        statement = statement.where(build_search_filter(Lead, params.query))
    return statement


def list_leads(context: Context, params: LeadListParams) -> Page[LeadRead]:
    return fetch_page(context.session, Lead, select_leads(context, params), params, LeadRead, SORT_COLUMNS)


def count_leads(context: Context, params: LeadListParams) -> LeadCountsRead:
    statement = select_leads(context, params).with_only_columns(Lead.status, func.count())
    counts = dict.fromkeys(LeadStatus, 0)
    for status, lead_count in context.session.execute(statement.group_by(Lead.status)):
        counts[status] = lead_count
    return LeadCountsRead.model_validate(counts)


def create_lead(context: Context, body: LeadCreate) -> Lead:
    lead = Lead(**body.get_values(), created_by_id=context.user.id)
    lead.owner_id = resolve_owner_id(context, body.owner_id)
    add_record(context, lead, body.occurred_at)
    request_routing(context.session, [lead])
    notify_new_owner(context, lead.owner_id, [lead], lead.name)
    return lead


def lock_follow_ups(session: Session, lead_id: UUID) -> Sequence[Activity]:
    statement = select(Activity).where(Activity.lead_id == lead_id).order_by(Activity.id)
    return session.scalars(statement.with_for_update(key_share=True)).all()


def clear_pending_routing(lead: Lead) -> None:
    if lead.routing_status is RoutingStatus.PENDING:
        lead.routing_status = None


def update_lead(context: Context, lead_id: UUID, body: LeadUpdate) -> Lead:
    changes = body.get_changes()
    # The grace period after routing covers the creator's work, but not taking the lead back.
    lock_record = lock_readable_record if "owner_id" in changes else lock_writable_record
    lead = lock_record(context, Lead, lead_id)
    new_owner_id = check_reassignment(context, lead.owner_id, changes)
    check_version(lead, body.version, get_read_schema(context, lead))
    check_not_converted(lead)
    changes |= resolve_status_changes(lead, body)

    is_manually_assigned = "owner_id" in changes and context.has_manager_rights
    if is_manually_assigned or body.status is LeadStatus.DISQUALIFIED:
        clear_pending_routing(lead)
    if changes.get("name", lead.name) != lead.name:
        # Assigned through the ORM, because an activity's `search_text` includes the name.
        for activity in lock_follow_ups(context.session, lead.id):
            activity.lead_name = body.name
    save_edit(context, lead, changes)
    if new_owner_id:
        notify_new_owner(context, new_owner_id, [lead], lead.name)
    return lead


def delete_lead(context: Context, lead_id: UUID, version: int) -> None:
    """Follow-ups are detached and keep `lead_name`, because they record their owners' work."""
    lead = lock_readable_record(context, Lead, lead_id)
    check_version(lead, version, LeadRead)
    check_not_converted(lead)
    for activity in lock_follow_ups(context.session, lead.id):
        activity.lead_id = None
    context.session.flush()
    context.session.delete(lead)
