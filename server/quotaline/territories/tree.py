"""A company's territory tree, in memory."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from quotaline.core.query_plans import mark_key_lookup
from quotaline.territories.models import Territory

SELECT_NODES = mark_key_lookup(
    select(Territory.id, Territory.parent_id, Territory.manager_id, Territory.member_ids).where(
        Territory.company_id == bindparam("company_id")
    )
)


class TerritoryNode(NamedTuple):
    id: UUID
    parent_id: UUID | None
    manager_id: UUID | None
    member_ids: list[UUID]

    def get_user_ids(self) -> set[UUID]:
        return {*self.member_ids, self.manager_id} if self.manager_id else set(self.member_ids)


class TerritoryTree:
    def __init__(self, nodes: Iterable[TerritoryNode]) -> None:
        self.nodes = {node.id: node for node in nodes}
        self.child_ids: defaultdict[UUID | None, list[UUID]] = defaultdict(list)
        for node in self.nodes.values():
            self.child_ids[node.parent_id].append(node.id)

    def get_subtree_ids(self, root_ids: Iterable[UUID]) -> set[UUID]:
        """Return `root_ids` with all their descendants."""
        subtree_ids: set[UUID] = set()
        unvisited_ids = list(root_ids)
        while unvisited_ids:
            territory_id = unvisited_ids.pop()
            if territory_id not in subtree_ids:
                subtree_ids.add(territory_id)
                unvisited_ids.extend(self.child_ids[territory_id])
        return subtree_ids

    def get_user_ids(self, territory_ids: Iterable[UUID]) -> set[UUID]:
        """Return the members and managers of exactly these territories."""
        return {user_id for id_ in territory_ids for user_id in self.nodes[id_].get_user_ids()}

    def find_territory_ids(self, user_id: UUID) -> set[UUID]:
        """Return the territories that the user manages or belongs to."""
        return {node.id for node in self.nodes.values() if user_id in node.get_user_ids()}


def load_territory_tree(session: Session, company_id: UUID) -> TerritoryTree:
    rows = session.execute(SELECT_NODES, {"company_id": company_id})
    return TerritoryTree(TerritoryNode(*row) for row in rows)
