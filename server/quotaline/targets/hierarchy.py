"""The rules between a target and its children. Every write checks them under `lock_organization`."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from quotaline.core.errors import FieldError
from quotaline.targets.models import Target
from quotaline.targets.periods import Period
from quotaline.territories.tree import TerritoryTree


def get_period(target: Target) -> Period:
    return Period(target.period_type, target.period_start)


def get_assignee_id(target: Target) -> UUID:
    """Return the rep or the territory that `target` is for. It is unique within a period."""
    return target.owner_user_id or target.territory_id


def build_period_filter(period: Period) -> ColumnElement[bool]:
    return and_(Target.period_type == period.type, Target.period_start == period.start)


def load_period_targets(session: Session, company_id: UUID, period: Period) -> dict[UUID, Target]:
    """Return all of the company's targets in `period`, by assignee id."""
    statement = select(Target).where(Target.company_id == company_id, build_period_filter(period))
    return {get_assignee_id(target): target for target in session.scalars(statement)}


def find_children(targets: Iterable[Target], parent_id: UUID) -> list[Target]:
    return [target for target in targets if target.parent_target_id == parent_id]


def sum_children(targets: Iterable[Target], parent_id: UUID) -> Decimal:
    return sum((child.amount for child in find_children(targets, parent_id)), Decimal(0))


def get_owner_ids(tree: TerritoryTree, territory_id: UUID, owner_user_id: UUID | None = None) -> set[UUID]:
    """Return the users whose opportunities count toward a rep's or a territory's target."""
    return {owner_user_id} if owner_user_id else tree.get_user_ids(tree.get_subtree_ids([territory_id]))


def check_split_total(parent_amount: Decimal, child_total: Decimal, field_name: str) -> None:
    if child_total > parent_amount:
        detail = f"the children's sum {child_total:f} exceeds the parent's amount {parent_amount:f}"
        raise FieldError(field_name, "split_exceeds_parent", detail)


def check_covers_children(amount: Decimal, child_total: Decimal, field_name: str) -> None:
    if amount < child_total:
        detail = f"amount {amount:f} is below the sum of the target's children, {child_total:f}"
        raise FieldError(field_name, "amount_below_split", detail)


def is_within_parent(tree: TerritoryTree, child: Target, parent_territory_id: UUID) -> bool:
    if child.owner_user_id is None and child.territory_id == parent_territory_id:
        return False
    return child.territory_id in tree.get_subtree_ids([parent_territory_id])
