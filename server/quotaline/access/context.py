"""The caller of a service, and the territories and people within their reach."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy.orm import Session

from quotaline.companies.models import Company
from quotaline.core.errors import ForbiddenError
from quotaline.territories.tree import TerritoryTree, load_territory_tree
from quotaline.users.models import Role, User


@dataclass(frozen=True)
class Scope:
    """Both sets are ignored for an admin, who reaches the whole company."""

    territory_ids: frozenset[UUID]
    team_ids: frozenset[UUID]


def compute_scope(user: User, tree: TerritoryTree) -> Scope:
    """A rep reaches their own territories. A manager reaches their subtree and its people."""
    if user.role is Role.REP:
        return Scope(frozenset(user.territory_ids), frozenset({user.id}))
    subtree_ids = tree.get_subtree_ids(tree.find_territory_ids(user.id))
    return Scope(frozenset(subtree_ids), frozenset({user.id, *tree.get_user_ids(subtree_ids)}))


@dataclass
class Context:
    session: Session
    user: User
    company: Company

    @property
    def is_admin(self) -> bool:
        return self.user.role is Role.ADMIN

    @property
    def has_manager_rights(self) -> bool:
        return self.user.role is not Role.REP

    @cached_property
    def territory_tree(self) -> TerritoryTree:
        return load_territory_tree(self.session, self.company.id)

    @cached_property
    def scope(self) -> Scope:
        # A rep's scope needs no tree, which saves a query.
        return compute_scope(self.user, self.territory_tree if self.has_manager_rights else TerritoryTree([]))

    def has_territory(self, territory_id: UUID) -> bool:
        return self.is_admin or territory_id in self.scope.territory_ids

    def has_team_member(self, user_id: UUID) -> bool:
        return self.is_admin or user_id in self.scope.team_ids

    def require_manager(self, action: str) -> None:
        if not self.has_manager_rights:
            raise ForbiddenError(f"only a manager or an admin may {action}")

    def require_admin(self, action: str) -> None:
        if not self.is_admin:
            raise ForbiddenError(f"only an admin may {action}")
