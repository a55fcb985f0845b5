"""Gives one person's customers and open work to another. Closed records keep their owner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, select

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record, resolve_owner_id
from quotaline.access.visibility import Filter
from quotaline.core.errors import FieldError, ForbiddenError
from quotaline.customers.models import Customer
from quotaline.opportunities.models import Opportunity
from quotaline.reassignments.ownership import (
    MODEL_BY_ENTITY,
    OwnedRecord,
    count_hidden_customers,
    edit_records,
    notify_owner,
)
from quotaline.reassignments.schemas import (
    HandoverCounts,
    HandoverCreate,
    HandoverPreview,
    HandoverPreviewParams,
    OwnedEntity,
)
from quotaline.users.models import User


def check_previous_owner(context: Context, user_id: UUID) -> None:
    """Every record of a team member is within the caller's scope, so no further filter is needed."""
    get_readable_record(context, User, user_id)
    context.require_manager("hand over a user's records")
    if not context.has_team_member(user_id):
        raise ForbiddenError(f"User {user_id} is outside the caller's team")


def build_open_filter(model: type[OwnedRecord], user_id: UUID) -> Filter:
    is_owned = model.owner_id == user_id
    return is_owned if issubclass(model, Customer) else and_(is_owned, model.is_open)


def preview_handover(context: Context, user_id: UUID, params: HandoverPreviewParams) -> HandoverPreview:
    check_previous_owner(context, user_id)
    count_columns = [
        select(func.count()).where(build_open_filter(model, user_id)).scalar_subquery().label(entity)
        for entity, model in MODEL_BY_ENTITY.items()
    ]
    counts = HandoverCounts.model_validate(context.session.execute(select(*count_columns)).one())
    if params.owner_id is None:
        return HandoverPreview(counts=counts, hidden_customer_count=0)
    opportunity_filter = build_open_filter(Opportunity, user_id)
    if params.includes_customers:
        opportunity_filter &= Customer.owner_id != user_id
    owner_id = resolve_owner_id(context, params.owner_id)
    return HandoverPreview(
        counts=counts, hidden_customer_count=count_hidden_customers(context, owner_id, opportunity_filter)
    )


def hand_over_records(context: Context, user_id: UUID, body: HandoverCreate) -> HandoverCounts:
    check_previous_owner(context, user_id)
    if body.owner_id == user_id:
        raise FieldError("ownerId", "same_owner", f"ownerId {body.owner_id} already owns the records")
    owner_id = resolve_owner_id(context, body.owner_id)
    records_by_entity: dict[OwnedEntity, Sequence[OwnedRecord]] = {
        entity: edit_records(context, model, build_open_filter(model, user_id), {"owner_id": owner_id})
        for entity, model in MODEL_BY_ENTITY.items()
        if entity in body.entities
    }
    all_records = [record for records in records_by_entity.values() for record in records]
    notify_owner(context, owner_id, all_records)
    return HandoverCounts(**{entity: len(records_by_entity.get(entity, [])) for entity in OwnedEntity})
