"""Whose records a dashboard counts, and in which period."""

from dataclasses import dataclass
from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.core.clock import get_current_date
from quotaline.core.errors import ForbiddenError
from quotaline.dashboards.schemas import DashboardParams
from quotaline.targets.figures import OwnerIds
from quotaline.targets.periods import Period, find_period, parse_period
from quotaline.territories.models import Territory
from quotaline.users.models import User


@dataclass(frozen=True)
class DashboardScope:
    period: Period
    owner_ids: OwnerIds
    # Empty when the scope is one user.
    territory_ids: frozenset[UUID] = frozenset()


def resolve_scope(context: Context, params: DashboardParams) -> DashboardScope:
    if params.period_start:
        period = parse_period(params.period_type, params.period_start)
    else:
        period = find_period(params.period_type, get_current_date(context.company.time_zone))

    if params.owner_id:
        get_readable_record(context, User, params.owner_id)
        if not context.has_team_member(params.owner_id):
            raise ForbiddenError(f"ownerId {params.owner_id} is outside the caller's team")
        return DashboardScope(period, {params.owner_id})
    if params.territory_id:
        get_readable_record(context, Territory, params.territory_id)
        if not context.has_territory(params.territory_id):
            raise ForbiddenError(f"territoryId {params.territory_id} is outside the caller's scope")
        subtree_ids = context.territory_tree.get_subtree_ids([params.territory_id])
        return DashboardScope(
            period, context.territory_tree.get_user_ids(subtree_ids), frozenset(subtree_ids)
        )
    if context.is_admin:
        return DashboardScope(period, None, frozenset(context.territory_tree.nodes))
    if context.has_manager_rights:
        return DashboardScope(period, context.scope.team_ids, context.scope.territory_ids)
    return DashboardScope(period, {context.user.id})
