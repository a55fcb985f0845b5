"""Finds the territory that a path names, and plans the missing ones."""

from collections import defaultdict
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from quotaline.access.context import Context
from quotaline.access.visibility import select_visible
from quotaline.core.search import normalize_text
from quotaline.imports.outcomes import InvalidRowError
from quotaline.imports.rows import Row, check_text
from quotaline.territories.models import Territory
from quotaline.territories.paths import parse_paths
from quotaline.territories.rules import MAX_TERRITORY_DEPTH
from quotaline.territories.schemas import TerritoryName

MAX_NEW_TERRITORY_COUNT = 1000
TERRITORY_NAME: TypeAdapter[str] = TypeAdapter(TerritoryName)


class TerritoryLookup:
    def __init__(self, context: Context) -> None:
        self.context = context
        self.new_territories: list[Territory] = []
        self.territory_by_position: dict[tuple[UUID | None, str], Territory] = {}
        self.stored_territories_by_name: defaultdict[str, list[Territory]] = defaultdict(list)
        for territory in context.session.scalars(select_visible(context, Territory)):
            self.territory_by_position[territory.parent_id, normalize_text(territory.name)] = territory
            self.stored_territories_by_name[normalize_text(territory.name)].append(territory)

    def resolve_territories(self, row: Row, max_count: int | None = None) -> list[Territory]:
        """Call this after the row's other checks, because it plans the territories that are missing."""
        cell = row.get_value("territory")
        paths = parse_paths(cell)
        if len(paths) > (max_count or len(paths)) or any(len(names) > MAX_TERRITORY_DEPTH for names in paths):
            raise InvalidRowError("invalid_territory", "territory", cell)
        checked_paths = [[check_text("territory", name, TERRITORY_NAME) for name in names] for names in paths]
        return [self.resolve_path(names) for names in checked_paths]

    def resolve_path(self, names: list[str]) -> Territory:
        # A lone name also finds a territory below the top level, when only one has that name.
        name_matches = self.stored_territories_by_name[normalize_text("/".join(names))]
        if len(name_matches) == 1:
            return name_matches[0]
        if name_matches and all(territory.parent_id for territory in name_matches):
            raise InvalidRowError("invalid_territory", "territory", "/".join(names))
        territory = self.resolve_child(None, names[0])
        for name in names[1:]:
            territory = self.resolve_child(territory.id, name)
        return territory

    def resolve_child(self, parent_id: UUID | None, name: str) -> Territory:
        position = (parent_id, normalize_text(name))
        if position not in self.territory_by_position:
            if len(self.new_territories) == MAX_NEW_TERRITORY_COUNT:
                raise InvalidRowError("invalid_territory", "territory", name)
            self.territory_by_position[position] = Territory(
                id=uuid4(),
                company_id=self.context.company.id,
                updated_by_id=self.context.user.id,
                name=name,
                parent_id=parent_id,
                member_ids=[],
            )
            self.new_territories.append(self.territory_by_position[position])
        return self.territory_by_position[position]

    def save_new_territories(self) -> None:
        # Parents were planned before their children, and the ORM inserts in this order.
        self.context.session.add_all(self.new_territories)
        self.context.session.flush()
