"""Who reads and writes what, as SQL. Every query on a caller's behalf uses these filters."""

from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    exists,
    false,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY

from quotaline.access.context import Context
from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.contacts.models import Contact
from quotaline.core.clock import get_current_time
from quotaline.core.models import CompanyRecord
from quotaline.customers.models import Customer
from quotaline.documents.models import Document
from quotaline.leads.models import Lead
from quotaline.notifications.models import Notification, NotificationKind
from quotaline.opportunities.models import Opportunity, StageChange
from quotaline.products.models import Product
from quotaline.stages.models import Stage
from quotaline.targets.models import Target
from quotaline.territories.models import Territory
from quotaline.users.models import User

ROUTED_LEAD_GRACE_PERIOD = timedelta(hours=24)
LARGE_TEAM_SIZE = 20
# One instance, because SQLAlchemy computes a cache key for each instance of a type.
UUID_ARRAY = ARRAY(Uuid)

RecordT = TypeVar("RecordT", bound=CompanyRecord)
Filter = ColumnElement[bool]
IdColumn = SQLColumnExpression[Any]


def build_id_filter(column: IdColumn, ids: Iterable[UUID]) -> Filter:
    """Match any of `ids`, as one array parameter whatever their number."""
    return column == any_(literal(list(ids), UUID_ARRAY))


def build_team_filter(context: Context, owner_column: IdColumn) -> Filter:
    if context.is_admin:
        return true()
    if not context.has_manager_rights:
        return owner_column == context.user.id
    return build_id_filter(owner_column, context.scope.team_ids)


def build_parent_filter(
    parent: type[CompanyRecord], parent_id_column: IdColumn, parent_filter: Filter
) -> Filter:
    return exists().where(parent.id == parent_id_column, parent_filter).correlate_except(parent)


def build_customer_filter(context: Context) -> Filter:
    return or_(
        build_team_filter(context, Customer.owner_id),
        build_id_filter(Customer.territory_id, context.scope.territory_ids),
    )


def build_customer_child_filter(context: Context, customer_id_column: IdColumn) -> Filter:
    return build_parent_filter(Customer, customer_id_column, build_customer_filter(context))


def build_paged_parent_filter(
    context: Context, parent: type[CompanyRecord], parent_id_column: IdColumn, parent_filter: Filter
) -> Filter:
    """For records that are read a page at a time.

    PostgreSQL first hashes every matching parent. A large team has so many that a lookup per row is faster,
    and OFFSET 0 makes the planner keep that form.
    """
    if len(context.scope.team_ids) < LARGE_TEAM_SIZE:
        return build_parent_filter(parent, parent_id_column, parent_filter)
    lookup = select(parent.id).where(parent.id == parent_id_column, parent_filter).correlate_except(parent)
    return lookup.offset(literal_column("0")).exists()


def build_opportunity_filter(context: Context, *, is_paged: bool = True) -> Filter:
    """`is_paged` chooses the query plan only. It is false for a query that reads every matching row."""
    customer_filter = (
        build_paged_parent_filter(context, Customer, Opportunity.customer_id, build_customer_filter(context))
        if is_paged
        else build_customer_child_filter(context, Opportunity.customer_id)
    )
    return or_(build_team_filter(context, Opportunity.owner_id), customer_filter)


def build_opportunity_child_filter(context: Context, model: type[Activity | StageChange]) -> Filter:
    # The record stores its opportunity's customer, so the last term needs only the opportunity's owner.
    is_team_opportunity = build_team_filter(context, Opportunity.owner_id)
    return or_(
        build_team_filter(context, model.owner_id),
        build_paged_parent_filter(context, Customer, model.customer_id, build_customer_filter(context)),
        build_paged_parent_filter(context, Opportunity, model.opportunity_id, is_team_opportunity),
    )


def build_activity_filter(context: Context) -> Filter:
    is_team_lead = build_team_filter(context, Lead.owner_id)
    return or_(
        build_opportunity_child_filter(context, Activity),
        build_paged_parent_filter(context, Lead, Activity.lead_id, is_team_lead),
    )


def build_target_filter(context: Context) -> Filter:
    in_territory = build_id_filter(Target.territory_id, context.scope.territory_ids)
    if context.has_manager_rights:
        return or_(in_territory, Target.owner_user_id == context.user.id)
    return or_(and_(in_territory, Target.owner_user_id.is_(None)), Target.owner_user_id == context.user.id)


SCOPE_FILTER_BUILDERS: dict[type[CompanyRecord], Callable[[Context], Filter]] = {
    User: lambda _: true(),
    Territory: lambda _: true(),
    Stage: lambda _: true(),
    Product: lambda _: true(),
    Target: build_target_filter,
    Customer: build_customer_filter,
    Contact: lambda context: build_customer_child_filter(context, Contact.customer_id),
    Document: lambda context: build_customer_child_filter(context, Document.customer_id),
    Lead: lambda context: build_team_filter(context, Lead.owner_id),
    Opportunity: build_opportunity_filter,
    StageChange: lambda context: build_opportunity_child_filter(context, StageChange),
    Activity: build_activity_filter,
    Comment: lambda context: build_parent_filter(
        Activity, Comment.activity_id, build_activity_filter(context)
    ),
}


def build_notification_filter(context: Context) -> Filter:
    """A notification quotes its record, so it is hidden once the caller can no longer read that record."""
    record_filters = [
        and_(
            Notification.entity == model.__tablename__,
            build_parent_filter(model, Notification.record_id, build_read_filter(context, model)),
        )
        for model in (Activity, Customer, Lead, Opportunity, Target)
    ]
    return and_(
        Notification.user_id == context.user.id,
        or_(
            Notification.record_id.is_(None),
            # This one quotes only the name that its user typed.
            Notification.kind == NotificationKind.LEAD_ROUTED_AWAY,
            *record_filters,
        ),
    )


def build_read_filter(context: Context, model: type[CompanyRecord]) -> Filter:
    """Match the records that the caller may read, given that they belong to the caller's company."""
    if model is Notification:
        return build_notification_filter(context)
    return true() if context.is_admin else SCOPE_FILTER_BUILDERS[model](context)


def build_write_filter(context: Context, model: type[CompanyRecord]) -> Filter:
    """Match the records that the caller may change. Services add the rules for single fields."""
    if model in (User, Territory, Stage):
        return true() if context.is_admin else false()
    if model is Comment:
        return and_(Comment.author_id == context.user.id, build_read_filter(context, model))
    if model is Lead:
        # Work that the creator queued before routing moved the lead still arrives.
        was_just_routed = Lead.routed_at > get_current_time() - ROUTED_LEAD_GRACE_PERIOD
        return or_(
            build_read_filter(context, model), and_(Lead.created_by_id == context.user.id, was_just_routed)
        )
    if not context.has_manager_rights:
        if model in (Product, Target):
            return false()
        if issubclass(model, Opportunity | Activity):
            return model.owner_id == context.user.id
    if model is Target and not context.is_admin:
        return build_id_filter(Target.territory_id, context.scope.territory_ids)
    return build_read_filter(context, model)


def build_visibility_filter(context: Context, model: type[CompanyRecord]) -> Filter:
    return and_(model.company_id == context.company.id, build_read_filter(context, model))


def select_visible(context: Context, model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(build_visibility_filter(context, model))
