"""What a change to the territory tree does to targets."""

from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update

from quotaline.access.context import Context
from quotaline.access.visibility import Filter, select_visible
from quotaline.core.clock import get_current_date
from quotaline.targets.hierarchy import is_within_parent
from quotaline.targets.models import PeriodType, Target
from quotaline.targets.periods import find_period
from quotaline.territories.tree import TerritoryTree, load_territory_tree


def build_unfinished_filter(time_zone: str) -> Filter:
    today = get_current_date(time_zone)
    current_periods = [find_period(period_type, today) for period_type in PeriodType]
    return or_(
        *(
            and_(Target.period_type == period.type, Target.period_start >= period.start)
            for period in current_periods
        )
    )


def find_target_territory_id(tree: TerritoryTree, target: Target) -> UUID:
    """A rep's target follows the rep out of its territory, unless the rep is left without one."""
    owner_territory_ids = tree.find_territory_ids(target.owner_user_id) if target.owner_user_id else set()
    if owner_territory_ids and owner_territory_ids.isdisjoint(tree.get_subtree_ids([target.territory_id])):
        return min(owner_territory_ids)
    return target.territory_id


def realign_targets(context: Context) -> None:
    """Take each current or future target out of a split whose territory no longer contains it.

    Otherwise only its former manager could change it, and no other could be set for its period.
    """
    session = context.session
    tree = load_territory_tree(session, context.company.id)
    statement = select_visible(context, Target).where(build_unfinished_filter(context.company.time_zone))
    target_by_id = {target.id: target for target in session.scalars(statement)}
    for target in target_by_id.values():
        target.territory_id = find_target_territory_id(tree, target)
        parent = target_by_id.get(target.parent_target_id) if target.parent_target_id else None
        if parent and not is_within_parent(tree, target, parent.territory_id):
            target.parent_target_id = None


def delete_targets(context: Context, territory_id: UUID) -> None:
    """A child target in another territory, which a move left behind, loses only its parent."""
    target_ids = select(Target.id).where(Target.territory_id == territory_id)
    context.session.execute(
        update(Target).where(Target.parent_target_id.in_(target_ids)).values(parent_target_id=None)
    )
    context.session.execute(delete(Target).where(Target.territory_id == territory_id))
