"""The records behind each figure. A figure and the list that it opens use the same filter."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select

from quotaline.access.context import Context
from quotaline.access.visibility import Filter, build_id_filter
from quotaline.activities.models import Activity, ActivityType
from quotaline.comments.models import Comment
from quotaline.core.clock import get_current_time
from quotaline.customers.models import Customer, Lifecycle
from quotaline.dashboards.schemas import OpportunityFigure
from quotaline.dashboards.scope import DashboardScope
from quotaline.opportunities.filters import build_stale_filter
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import StageKind
from quotaline.targets.figures import (
    build_closed_filter,
    build_due_filter,
    build_open_filter,
    build_overdue_filter,
    build_owner_filter,
)
from quotaline.users.models import Role, User

RECENT_VISIT_WINDOW = timedelta(days=14)

# Reasons are typed freely, so "Price" and "price " count as one.
LOST_REASON_KEY: ColumnElement[str] = func.lower(func.trim(Opportunity.lost_reason))


def build_figure_filter(
    context: Context, scope: DashboardScope, figure: OpportunityFigure, currency: str
) -> Filter:
    company = context.company
    is_won = build_closed_filter(company, scope.period, StageKind.WON)
    is_due = build_open_filter(company) & build_due_filter(scope.period)
    has_currency = Opportunity.currency == currency
    match figure:
        case OpportunityFigure.WON:
            return is_won & has_currency
        case OpportunityFigure.ALL_WON:
            return is_won
        case OpportunityFigure.LOST:
            return build_closed_filter(company, scope.period, StageKind.LOST)
        case OpportunityFigure.FORECAST:
            return is_due & ~build_overdue_filter(company) & has_currency
        case OpportunityFigure.OVERDUE:
            return is_due & build_overdue_filter(company) & has_currency
        case OpportunityFigure.EXCLUDED:
            return (is_won | is_due) & ~has_currency
        case OpportunityFigure.OPEN:
            return build_open_filter(company)
        case OpportunityFigure.STALE:
            return build_open_filter(company) & build_stale_filter(context)


def build_uncommented_visit_filter(context: Context, scope: DashboardScope) -> Filter:
    """Match other people's recent visits that no manager or admin has commented on."""
    window_start = get_current_time() - RECENT_VISIT_WINDOW
    manager_ids = select(User.id).where(User.company_id == context.company.id, User.role != Role.REP)
    # NOT EXISTS would hash every comment of the company's managers. This probes the index once a visit.
    manager_comment_id = (
        select(Comment.id)
        .where(Comment.activity_id == Activity.id, Comment.author_id.in_(manager_ids))
        .limit(1)
    )
    return and_(
        Activity.company_id == context.company.id,
        Activity.type == ActivityType.VISIT,
        Activity.completed_at >= window_start,
        Activity.owner_id != context.user.id,
        build_owner_filter(Activity.owner_id, scope.owner_ids),
        manager_comment_id.scalar_subquery().is_(None),
    )


def build_at_risk_filter(context: Context, scope: DashboardScope) -> Filter:
    return and_(
        Customer.company_id == context.company.id,
        Customer.lifecycle == Lifecycle.AT_RISK,
        or_(
            build_owner_filter(Customer.owner_id, scope.owner_ids),
            build_id_filter(Customer.territory_id, scope.territory_ids),
        ),
    )
