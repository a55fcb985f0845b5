from uuid import UUID

from sqlalchemy import Select

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    get_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.territories.membership import load_users, lock_organization, toggle_memberships
from quotaline.territories.models import Territory
from quotaline.territories.rules import check_active, check_manager, check_name, check_parent
from quotaline.territories.schemas import (
    TerritoryCreate,
    TerritoryListParams,
    TerritoryRead,
    TerritoryUpdate,
)
from quotaline.territories.targets import realign_targets
from quotaline.territories.tree import load_territory_tree
from quotaline.users.models import User

SORT_COLUMNS = {"name": build_name_sort_key(Territory)}


def select_territories(context: Context, params: TerritoryListParams) -> Select[Territory]:
    statement = select_visible(context, Territory).where(
        *build_field_filters(Territory, params, "parent_id", "manager_id")
    )
    return statement.where(build_search_filter(Territory, params.query)) if params.query else statement


def list_territories(context: Context, params: TerritoryListParams) -> Page[TerritoryRead]:
    statement = select_territories(context, params)
    return fetch_page(context.session, Territory, statement, params, TerritoryRead, SORT_COLUMNS)


def check_position(context: Context, territory_id: UUID, name: str, parent_id: UUID | None) -> None:
    if parent_id is not None:
        get_readable_record(context, Territory, parent_id)
        check_parent(load_territory_tree(context.session, context.company.id), territory_id, parent_id)
    check_name(context, territory_id, name, parent_id)


def set_members(context: Context, territory: Territory, member_ids: list[UUID]) -> None:
    changed_users = load_users(context, set(member_ids).symmetric_difference(territory.member_ids))
    for user in changed_users:
        if user.id not in territory.member_ids:
            check_active(user, "memberIds")
    toggle_memberships(context, territory, changed_users, [territory])


def create_territory(context: Context, body: TerritoryCreate) -> Territory:
    context.require_admin("create a territory")
    lock_organization(context)
    check_position(context, body.id, body.name, body.parent_id)
    if body.manager_id is not None:
        check_manager(get_readable_record(context, User, body.manager_id))
    territory = Territory(**body.get_values() | {"member_ids": []})
    set_members(context, territory, body.member_ids)
    add_record(context, territory, body.occurred_at)
    realign_targets(context)
    return territory


def update_territory(context: Context, territory_id: UUID, body: TerritoryUpdate) -> Territory:
    lock_organization(context)
    territory = lock_writable_record(context, Territory, territory_id)
    check_version(territory, body.version, TerritoryRead)
    changes = body.get_changes()
    if changes.keys() & {"name", "parent_id"}:
        name, parent_id = changes.get("name", territory.name), changes.get("parent_id", territory.parent_id)
        check_position(context, territory.id, name, parent_id)
    if body.manager_id is not None and body.manager_id != territory.manager_id:
        check_manager(get_readable_record(context, User, body.manager_id))
    if "member_ids" in changes:
        set_members(context, territory, changes.pop("member_ids"))
    save_edit(context, territory, changes)
    realign_targets(context)
    return territory
