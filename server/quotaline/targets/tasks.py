"""Recomputes the targets that a close affects, signals their viewers and notifies at 100%."""

from datetime import date, timedelta
from itertools import chain
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from quotaline.core.jobs import schedule_every
from quotaline.events.signals import Signal, publish_after_commit
from quotaline.notifications.creation import create_notification
from quotaline.notifications.models import NotificationKind
from quotaline.targets.figures import load_won_subtotals, sum_wins
from quotaline.targets.hierarchy import get_owner_ids, load_period_targets
from quotaline.targets.models import PeriodType, Target, TargetRecomputation
from quotaline.targets.periods import find_period
from quotaline.territories.membership import lock_organization
from quotaline.territories.models import Territory
from quotaline.territories.tree import TerritoryTree, load_territory_tree
from quotaline.users.models import User


def find_nearest_manager_id(tree: TerritoryTree, territory_id: UUID) -> UUID | None:
    node = tree.nodes[territory_id]
    while node.manager_id is None and node.parent_id is not None:
        node = tree.nodes[node.parent_id]
    return node.manager_id


def notify_target_reached(session: Session, tree: TerritoryTree, target: Target) -> None:
    """Notify the rep, or the territory's own members, and the nearest manager."""
    if target.owner_user_id:
        subject = session.get_one(User, target.owner_user_id).display_name
        assignee_ids = {target.owner_user_id}
    else:
        subject = session.get_one(Territory, target.territory_id).name
        assignee_ids = tree.get_user_ids([target.territory_id])
    recipient_ids = {*assignee_ids, find_nearest_manager_id(tree, target.territory_id)} - {None}
    for user_id in session.scalars(select(User.id).where(User.id.in_(recipient_ids), User.active)).all():
        create_notification(session, NotificationKind.TARGET_REACHED, user_id, [target], subject=subject)
    target.notified_amount = target.amount


def recompute_owner_targets(session: Session, company: Company, owner_id: UUID, closed_on: date) -> None:
    lock_organization(Context(session, session.get_one(User, owner_id), company))
    tree = load_territory_tree(session, company.id)
    territory_ids: set[UUID] = set()
    for period_type in PeriodType:
        period = find_period(period_type, closed_on)
        for target in load_period_targets(session, company.id, period).values():
            owner_ids = get_owner_ids(tree, target.territory_id, target.owner_user_id)
            if owner_id not in owner_ids:
                continue
            territory_ids.add(target.territory_id)
            if target.amount <= (target.notified_amount or 0):
                continue
            subtotals = load_won_subtotals(session, company, period, owner_ids)
            if sum_wins(chain(*subtotals.values()), target.currency) >= target.amount:
                notify_target_reached(session, tree, target)
    if territory_ids:
        signal = Signal(company_id=company.id, owner_ids={owner_id}, territory_ids=territory_ids)
        publish_after_commit(session, signal)


@schedule_every(timedelta(minutes=1))
def recompute_targets() -> None:
    """A close starts this task at once. The schedule covers a message that Redis lost."""
    statement = select(TargetRecomputation).order_by(TargetRecomputation.created_at).limit(1)
    while True:
        with open_transaction() as session:
            recomputation = session.scalar(statement.with_for_update(skip_locked=True))
            if recomputation is None:
                return
            company = session.get_one(Company, recomputation.company_id)
            recompute_owner_targets(session, company, recomputation.owner_id, recomputation.closed_on)
            session.delete(recomputation)
