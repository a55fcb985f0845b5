"""A dashboard's totals and its row per rep."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.visibility import select_visible
from quotaline.dashboards.schemas import RepFigures
from quotaline.dashboards.scope import DashboardScope
from quotaline.targets.figures import (
    Subtotal,
    build_owner_filter,
    compute_figures,
    compute_percent,
    sum_amounts,
    sum_wins,
)
from quotaline.targets.hierarchy import build_period_filter
from quotaline.targets.models import Target
from quotaline.targets.schemas import Figures
from quotaline.users.models import Role, User


def load_scope_targets(context: Context, scope: DashboardScope) -> list[Target]:
    def is_in_scope(target: Target) -> bool:
        if target.owner_user_id is None:
            return target.territory_id in scope.territory_ids
        return scope.owner_ids is None or target.owner_user_id in scope.owner_ids

    statement = select_visible(context, Target).where(build_period_filter(scope.period))
    return [target for target in context.session.scalars(statement) if is_in_scope(target)]


def find_topmost_targets(context: Context, targets: list[Target]) -> list[Target]:
    """Leave out each target whose territory or rep another of `targets` already covers."""
    tree = context.territory_tree
    territory_ids = {target.territory_id for target in targets if target.owner_user_id is None}
    covered_territory_ids = tree.get_subtree_ids(
        child_id for territory_id in territory_ids for child_id in tree.child_ids[territory_id]
    )
    covered_user_ids = tree.get_user_ids(territory_ids | covered_territory_ids)

    def is_covered(target: Target) -> bool:
        if target.owner_user_id:
            return target.owner_user_id in covered_user_ids
        return target.territory_id in covered_territory_ids

    return [target for target in targets if not is_covered(target)]


def compute_totals(
    context: Context, scope: DashboardScope, subtotals: list[Subtotal], targets: list[Target]
) -> Figures:
    """Use the topmost targets' currency if they share one, otherwise the company's."""
    topmost_targets = find_topmost_targets(context, targets)
    currencies = {target.currency for target in topmost_targets}
    currency = currencies.pop() if len(currencies) == 1 else context.company.currency
    amount = sum_amounts(target.amount for target in topmost_targets if target.currency == currency)
    return compute_figures(context.company, scope.period, subtotals, amount, currency)


def compute_rep_figures(
    context: Context, scope: DashboardScope, wins: dict[UUID, list[Subtotal]], targets: list[Target]
) -> list[RepFigures]:
    """Return every active rep, and anyone else with a target or a win, best first."""
    users = context.session.execute(
        select(User.id, User.active & (User.role == Role.REP))
        .where(User.company_id == context.company.id, build_owner_filter(User.id, scope.owner_ids))
        .order_by(User.search_text)
    )
    targets_by_owner = {target.owner_user_id: target for target in targets}
    rows = []
    for user_id, is_active_rep in users:
        target = targets_by_owner.get(user_id)
        if not (is_active_rep or target or user_id in wins):
            continue
        amount = target.amount if target else Decimal(0)
        currency = (target or context.company).currency
        actual = sum_wins(wins.get(user_id, []), currency)
        percent = compute_percent(actual, amount)
        rows.append(
            RepFigures(user_id=user_id, currency=currency, amount=amount, actual=actual, percent=percent)
        )
    return sorted(rows, key=lambda row: (row.percent is not None, row.percent, row.actual), reverse=True)
