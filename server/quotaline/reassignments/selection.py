"""Reassigns the records that a manager selected in a list."""

from uuid import UUID

from sqlalchemy import and_, false, func, not_, or_, select

from quotaline.access.context import Context
from quotaline.access.records import resolve_owner_id
from quotaline.access.visibility import Filter, build_id_filter, build_write_filter
from quotaline.core.errors import FieldError, ForbiddenError, NotFoundError
from quotaline.customers.service import check_territory
from quotaline.leads.models import Lead, LeadStatus, RoutingStatus
from quotaline.opportunities.models import Opportunity
from quotaline.reassignments.ownership import (
    MODEL_BY_ENTITY,
    count_hidden_customers,
    edit_records,
    notify_owner,
)
from quotaline.reassignments.schemas import OwnedEntity, ReassignmentCreate, ReassignmentRead

CLOSED_FILTER_BY_ENTITY: dict[OwnedEntity, Filter] = {
    OwnedEntity.LEADS: Lead.status == LeadStatus.CONVERTED,
    OwnedEntity.OPPORTUNITIES: not_(Opportunity.is_open),
}


def resolve_changes(context: Context, body: ReassignmentCreate) -> dict[str, UUID]:
    context.require_manager("reassign records")
    changes = {}
    if body.owner_id is not None:
        changes["owner_id"] = resolve_owner_id(context, body.owner_id)
    if body.territory_id is not None:
        if body.entity is not OwnedEntity.CUSTOMERS:
            raise FieldError("territoryId", "invalid", f"{body.entity} have no territory")
        check_territory(context, body.territory_id)
        changes["territory_id"] = body.territory_id
    if not changes:
        raise FieldError("ownerId", "required", "ownerId is required without territoryId")
    return changes


def build_change_filter(context: Context, body: ReassignmentCreate, changes: dict[str, UUID]) -> Filter:
    """Match the selected records that the reassignment changes."""
    model = MODEL_BY_ENTITY[body.entity]
    differences = [getattr(model, name).is_distinct_from(value) for name, value in changes.items()]
    if model is Lead:
        # Assigning a lead to its creator still ends its routing.
        differences.append(Lead.routing_status == RoutingStatus.PENDING)
    return and_(
        build_id_filter(model.id, body.record_ids),
        build_write_filter(context, model),
        not_(CLOSED_FILTER_BY_ENTITY.get(body.entity, false())),
        or_(*differences),
    )


def preview_reassignment(context: Context, body: ReassignmentCreate) -> ReassignmentRead:
    """Refuse the whole selection when one of its records is unknown or outside the caller's scope."""
    model = MODEL_BY_ENTITY[body.entity]
    change_filter = build_change_filter(context, body, resolve_changes(context, body))
    found_count, writable_count, closed_count, changed_count = context.session.execute(
        select(
            func.count(),
            func.count().filter(build_write_filter(context, model)),
            func.count().filter(CLOSED_FILTER_BY_ENTITY.get(body.entity, false())),
            func.count().filter(change_filter),
        ).where(model.company_id == context.company.id, build_id_filter(model.id, body.record_ids))
    ).one()
    if missing_count := len(set(body.record_ids)) - found_count:
        raise NotFoundError(f"{missing_count} of recordIds do not exist")
    if forbidden_count := found_count - writable_count:
        raise ForbiddenError(f"{forbidden_count} of recordIds are outside the caller's scope")
    hidden_customer_count = 0
    if body.entity is OwnedEntity.OPPORTUNITIES and body.owner_id is not None:
        hidden_customer_count = count_hidden_customers(context, body.owner_id, change_filter)
    return ReassignmentRead(
        changed_count=changed_count, closed_count=closed_count, hidden_customer_count=hidden_customer_count
    )


def reassign_selection(context: Context, body: ReassignmentCreate) -> ReassignmentRead:
    result = preview_reassignment(context, body)
    changes = resolve_changes(context, body)
    change_filter = build_change_filter(context, body, changes)
    records = edit_records(context, MODEL_BY_ENTITY[body.entity], change_filter, changes)
    if body.owner_id is not None:
        notify_owner(
            context, body.owner_id, [record for record in records if record.owner_id != body.owner_id]
        )
    result.changed_count = len(records)
    return result
