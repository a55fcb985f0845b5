from uuid import UUID

from sqlalchemy import Select, exists, or_

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    get_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.core.errors import ConflictError, FieldError, ForbiddenError, RuleError
from quotaline.core.money import check_minor_units
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_search_filter
from quotaline.targets.hierarchy import (
    check_covers_children,
    check_split_total,
    find_children,
    get_assignee_id,
    get_owner_ids,
    get_period,
    is_within_parent,
    load_period_targets,
    sum_children,
)
from quotaline.targets.models import Target
from quotaline.targets.periods import parse_period
from quotaline.targets.schemas import TargetCreate, TargetListParams, TargetRead, TargetUpdate
from quotaline.territories.membership import lock_organization
from quotaline.territories.models import Territory
from quotaline.users.models import User

FILTER_FIELDS = ("territory_id", "owner_user_id", "parent_target_id", "period_type", "period_start")
SORT_COLUMNS = {"periodStart": Target.period_start}


def select_targets(context: Context, params: TargetListParams) -> Select[Target]:
    statement = select_visible(context, Target).where(*build_field_filters(Target, params, *FILTER_FIELDS))
    if not params.query:
        return statement
    return statement.where(
        or_(
            exists().where(Territory.id == Target.territory_id, build_search_filter(Territory, params.query)),
            exists().where(User.id == Target.owner_user_id, build_search_filter(User, params.query)),
        )
    )


def list_targets(context: Context, params: TargetListParams) -> Page[TargetRead]:
    statement = select_targets(context, params)
    return fetch_page(context.session, Target, statement, params, TargetRead, SORT_COLUMNS)


def lock_writable_target(context: Context, target_id: UUID) -> Target:
    lock_organization(context)
    return lock_writable_record(context, Target, target_id)


def lock_parent(context: Context, parent_id: UUID | None) -> Target | None:
    """Raise 403 unless the caller may write the parent, who alone decides a child's share."""
    return lock_writable_record(context, Target, parent_id) if parent_id else None


def check_splittable(parent: Target) -> None:
    if parent.owner_user_id is not None:
        raise RuleError("target_not_splittable", f"target {parent.id} is a rep's and cannot have children")


def check_owner(context: Context, owner: User, territory_id: UUID, field_name: str) -> None:
    if owner.id not in get_owner_ids(context.territory_tree, territory_id):
        detail = f"ownerUserId {owner.id} is not in the subtree of territory {territory_id}"
        raise FieldError(field_name, "outside_territory", detail)
    if not owner.active:
        raise FieldError(field_name, "user_inactive", f"ownerUserId {owner.id} is a deactivated user")


def check_new_child(context: Context, child: Target, parent: Target) -> None:
    check_splittable(parent)
    if get_period(child) != get_period(parent):
        detail = f"the period must be the parent's: the {parent.period_type} of {parent.period_start}"
        raise FieldError("periodStart", "period_mismatch", detail)
    if child.currency != parent.currency:
        raise FieldError("currency", "currency_mismatch", f"currency must be the parent's, {parent.currency}")
    if not is_within_parent(context.territory_tree, child, parent.territory_id):
        detail = f"territoryId {child.territory_id} is not below the parent's territory"
        raise FieldError("territoryId", "outside_territory", detail)


def check_unique_in_period(target: Target, period_targets: dict[UUID, Target]) -> None:
    if get_assignee_id(target) in period_targets:
        detail = f"{get_assignee_id(target)} already has a target for this {target.period_type}"
        raise FieldError("periodStart", "target_exists", detail)


def create_target(context: Context, body: TargetCreate) -> Target:
    context.require_manager("set a target")
    lock_organization(context)
    get_readable_record(context, Territory, body.territory_id)
    if not context.has_territory(body.territory_id):
        raise ForbiddenError(f"territoryId {body.territory_id} is outside the caller's scope")
    parent = lock_parent(context, body.parent_target_id)
    if context.session.get(Target, body.id):
        raise ConflictError("duplicate_id", f"id {body.id} already exists")
    if body.owner_user_id:
        owner = get_readable_record(context, User, body.owner_user_id)
        check_owner(context, owner, body.territory_id, "ownerUserId")

    period = parse_period(body.period_type, body.period_start)
    target = Target(**body.get_values())
    target.currency = body.currency or (parent or context.company).currency
    check_minor_units(target.amount, target.currency)
    period_targets = load_period_targets(context.session, context.company.id, period)
    check_unique_in_period(target, period_targets)
    if parent:
        check_new_child(context, target, parent)
        sibling_total = sum_children(period_targets.values(), parent.id)
        check_split_total(parent.amount, sibling_total + target.amount, "amount")
    return add_record(context, target, body.occurred_at)


def update_target(context: Context, target_id: UUID, body: TargetUpdate) -> Target:
    target = lock_writable_target(context, target_id)
    parent = lock_parent(context, target.parent_target_id)
    check_version(target, body.version, TargetRead)
    changes = body.get_changes()
    amount = changes.get("amount", target.amount)
    check_minor_units(amount, target.currency)
    targets = load_period_targets(context.session, context.company.id, get_period(target)).values()
    check_covers_children(amount, sum_children(targets, target.id), "amount")
    if parent:
        check_split_total(parent.amount, sum_children(targets, parent.id) - target.amount + amount, "amount")
    save_edit(context, target, changes)
    return target


def check_not_split(target: Target, period_targets: dict[UUID, Target]) -> None:
    if find_children(period_targets.values(), target.id):
        raise RuleError("target_is_split", f"target {target.id} has children and cannot be removed")


def delete_target(context: Context, target_id: UUID, version: int) -> None:
    target = lock_writable_target(context, target_id)
    lock_parent(context, target.parent_target_id)
    check_version(target, version, TargetRead)
    check_not_split(target, load_period_targets(context.session, context.company.id, get_period(target)))
    context.session.delete(target)
