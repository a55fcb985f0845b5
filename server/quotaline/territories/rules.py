"""What a valid territory tree looks like."""

from uuid import UUID

from sqlalchemy import exists, select

from quotaline.access.context import Context
from quotaline.core.errors import FieldError
from quotaline.core.search import join_search_text
from quotaline.territories.models import Territory
from quotaline.territories.tree import TerritoryTree
from quotaline.users.models import Role, User

MAX_TERRITORY_DEPTH = 12


def compute_depth(tree: TerritoryTree, territory_id: UUID | None) -> int:
    """A top-level territory has depth 1."""
    return 0 if territory_id is None else 1 + compute_depth(tree, tree.nodes[territory_id].parent_id)


def compute_height(tree: TerritoryTree, territory_id: UUID) -> int:
    """A territory without children has height 1."""
    return 1 + max((compute_height(tree, child_id) for child_id in tree.child_ids[territory_id]), default=0)


def check_parent(tree: TerritoryTree, territory_id: UUID, parent_id: UUID | None) -> None:
    if parent_id in tree.get_subtree_ids([territory_id]):
        detail = f"parentId {parent_id} is territory {territory_id} or one of its descendants"
        raise FieldError("parentId", "territory_cycle", detail)
    depth = compute_depth(tree, parent_id) + compute_height(tree, territory_id)
    if depth > MAX_TERRITORY_DEPTH:
        detail = f"parentId {parent_id} gives a depth of {depth}; the limit is {MAX_TERRITORY_DEPTH}"
        raise FieldError("parentId", "territory_too_deep", detail)


def check_name(context: Context, territory_id: UUID, name: str, parent_id: UUID | None) -> None:
    """Siblings with one name could not be told apart in a picker."""
    has_namesake = exists().where(
        Territory.company_id == context.company.id,
        Territory.parent_id == parent_id,
        Territory.search_text == join_search_text(name),
        Territory.id != territory_id,
    )
    if context.session.scalar(select(has_namesake)):
        raise FieldError("name", "territory_name_taken", f"a sibling territory is already named {name!r}")


def check_active(user: User, field_name: str) -> None:
    if not user.active:
        raise FieldError(field_name, "user_inactive", f"{field_name} names the deactivated user {user.id}")


def check_manager(manager: User) -> None:
    check_active(manager, "managerId")
    if manager.role is Role.REP:
        raise FieldError("managerId", "manager_role_required", f"managerId {manager.id} has the role rep")
