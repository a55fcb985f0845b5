"""Replaces a target's children, and copies a target with its split into another period."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import check_version, count_edit, save_edit
from quotaline.core.errors import FieldError
from quotaline.core.money import check_minor_units
from quotaline.targets.hierarchy import (
    check_covers_children,
    check_split_total,
    find_children,
    get_assignee_id,
    get_period,
    is_within_parent,
    load_period_targets,
    sum_children,
)
from quotaline.targets.models import Target
from quotaline.targets.periods import Period, parse_period
from quotaline.targets.schemas import SplitChild, SplitRead, SplitUpdate, TargetCopy, TargetRead
from quotaline.targets.service import (
    check_not_split,
    check_owner,
    check_splittable,
    check_unique_in_period,
    lock_writable_target,
)
from quotaline.territories.membership import load_users
from quotaline.users.models import User


def load_owners(context: Context, targets: Iterable[Target]) -> dict[UUID, User]:
    owner_ids = {target.owner_user_id for target in targets if target.owner_user_id}
    return {user.id: user for user in load_users(context, owner_ids)}


def find_owner_territory_id(context: Context, owner_id: UUID, root_id: UUID) -> UUID | None:
    """Return the owner's territory in the subtree of `root_id`, so that its manager reads their target."""
    tree = context.territory_tree
    territory_ids = tree.find_territory_ids(owner_id) & tree.get_subtree_ids([root_id])
    return root_id if root_id in territory_ids else min(territory_ids, default=None)


def build_child(context: Context, parent: Target, row: SplitChild) -> Target:
    territory_id = row.territory_id
    if row.owner_user_id:
        territory_id = find_owner_territory_id(context, row.owner_user_id, parent.territory_id)
    return Target(
        id=row.id,
        company_id=parent.company_id,
        updated_by_id=context.user.id,
        territory_id=territory_id,
        owner_user_id=row.owner_user_id,
        parent_target_id=parent.id,
        period_type=parent.period_type,
        period_start=parent.period_start,
        amount=row.amount,
        currency=parent.currency,
    )


def check_assignee(
    context: Context, child: Target, parent: Target, users: dict[UUID, User], path: str
) -> None:
    if child.owner_user_id:
        check_owner(context, users[child.owner_user_id], parent.territory_id, f"{path}.ownerUserId")
    elif not is_within_parent(context.territory_tree, child, parent.territory_id):
        detail = f"territoryId {child.territory_id} is not below the parent's territory"
        raise FieldError(f"{path}.territoryId", "outside_territory", detail)


def find_root(session: Session, target: Target) -> Target:
    while target.parent_target_id is not None:
        target = session.get_one(Target, target.parent_target_id)
    return target


def check_adoptable(context: Context, target: Target, parent: Target, path: str) -> None:
    # After two territories swap levels, the sub-territory's target can be the root of `parent`'s split.
    is_linked = target.parent_target_id is not None or target is find_root(context.session, parent)
    if is_linked or not context.has_territory(target.territory_id):
        detail = f"{get_assignee_id(target)} has a target in another split or outside the caller's scope"
        raise FieldError(path, "target_managed_elsewhere", detail)
    if target.currency != parent.currency:
        detail = f"target {target.id} is in {target.currency}; the parent is in {parent.currency}"
        raise FieldError(path, "currency_mismatch", detail)


def save_child(
    context: Context,
    parent: Target,
    child: Target,
    period_targets: dict[UUID, Target],
    users: dict[UUID, User],
    path: str,
) -> Target:
    """Insert `child`, or apply it to the target that its assignee already has."""
    check_minor_units(child.amount, parent.currency, f"{path}.amount")
    existing_target = period_targets.get(get_assignee_id(child))
    if existing_target is None:
        check_assignee(context, child, parent, users, path)
        context.session.add(child)
        return child
    if existing_target.parent_target_id != parent.id:
        check_assignee(context, child, parent, users, path)
        check_adoptable(context, existing_target, parent, path)
        existing_target.parent_target_id = parent.id
        existing_target.territory_id = child.territory_id
    grandchild_total = sum_children(period_targets.values(), existing_target.id)
    check_covers_children(child.amount, grandchild_total, f"{path}.amount")
    existing_target.amount = child.amount
    if context.session.is_modified(existing_target):
        count_edit(context, existing_target)
    return existing_target


def remove_child(context: Context, child: Target, period_targets: dict[UUID, Target]) -> None:
    if context.has_territory(child.territory_id):
        check_not_split(child, period_targets)
        context.session.delete(child)
    else:
        # In an ended period, a child stays linked after its territory has moved out of the caller's scope.
        child.parent_target_id = None


def build_split_read(parent: Target, children: Iterable[Target]) -> SplitRead:
    child_records = [TargetRead.model_validate(child) for child in children]
    return SplitRead(**dict(TargetRead.model_validate(parent)), children=child_records)


def replace_children(context: Context, parent_id: UUID, body: SplitUpdate) -> SplitRead:
    parent = lock_writable_target(context, parent_id)
    check_version(parent, body.version, TargetRead)
    check_splittable(parent)
    requested_children = [build_child(context, parent, row) for row in body.children]
    assignee_ids = {get_assignee_id(child) for child in requested_children}
    if len(assignee_ids) < len(requested_children):
        raise FieldError("children", "duplicate_child", "children names a territory or a rep twice")
    check_split_total(parent.amount, sum_children(requested_children, parent.id), "children")

    period_targets = load_period_targets(context.session, context.company.id, get_period(parent))
    users = load_owners(context, requested_children)
    for child in find_children(period_targets.values(), parent.id):
        if get_assignee_id(child) not in assignee_ids:
            remove_child(context, child, period_targets)
    children = [
        save_child(context, parent, child, period_targets, users, f"children.{index}")
        for index, child in enumerate(requested_children)
    ]
    save_edit(context, parent, {})
    return build_split_read(parent, children)


def build_copy(context: Context, source: Target, period: Period, parent_id: UUID | None) -> Target:
    return Target(
        id=uuid4(),
        company_id=source.company_id,
        updated_by_id=context.user.id,
        territory_id=source.territory_id,
        owner_user_id=source.owner_user_id,
        parent_target_id=parent_id,
        period_type=period.type,
        period_start=period.start,
        amount=source.amount,
        currency=source.currency,
    )


def copy_target(context: Context, source_id: UUID, body: TargetCopy) -> SplitRead:
    """Leave out a share whose rep is inactive or has left, or whose assignee already has a target."""
    source = lock_writable_target(context, source_id)
    period = parse_period(source.period_type, body.period_start)
    source_targets = load_period_targets(context.session, context.company.id, get_period(source)).values()
    existing_targets = load_period_targets(context.session, context.company.id, period)
    users = load_owners(context, source_targets)
    check_unique_in_period(source, existing_targets)
    if source.owner_user_id:
        check_owner(context, users[source.owner_user_id], source.territory_id, "ownerUserId")

    def copy_descendants(original: Target, parent: Target) -> list[Target]:
        copies = []
        for child in find_children(source_targets, original.id):
            copy = build_copy(context, child, period, parent.id)
            if child.owner_user_id:
                territory_id = find_owner_territory_id(context, child.owner_user_id, parent.territory_id)
                if territory_id is None or not users[child.owner_user_id].active:
                    continue
                copy.territory_id = territory_id
            if get_assignee_id(child) not in existing_targets:
                copies += [copy, *copy_descendants(child, copy)]
        return copies

    root = build_copy(context, source, period, None)
    descendants = copy_descendants(source, root)
    context.session.add_all([root, *descendants])
    context.session.flush()
    return build_split_read(root, find_children(descendants, root.id))
