"""A territory's position as text, such as `Central/Team A`, for imports and exports."""

import re
from collections.abc import Iterable
from uuid import UUID

from quotaline.territories.models import Territory

# `/` and `>` separate levels, and `;` separates paths. A backslash keeps any of them in a name.
SPECIAL_CHARACTER = re.compile(r"[\\/>;]")
PATH = re.compile(r"(?:\\[\\/>;]|[^;\n])+")
NAME = re.compile(r"(?:\\[\\/>;]|[^/>])+")
ESCAPE = re.compile(r"\\([\\/>;])")


def parse_paths(text: str) -> list[list[str]]:
    paths = [[ESCAPE.sub(r"\1", name).strip() for name in NAME.findall(path)] for path in PATH.findall(text)]
    return [[name for name in names if name] for names in paths if any(names)]


def format_paths(territories: Iterable[Territory]) -> dict[UUID, str]:
    territory_by_id = {territory.id: territory for territory in territories}

    def format_path(territory: Territory) -> str:
        name = SPECIAL_CHARACTER.sub(r"\\\g<0>", territory.name)
        return f"{format_path(territory_by_id[territory.parent_id])}/{name}" if territory.parent_id else name

    return {territory_id: format_path(territory) for territory_id, territory in territory_by_id.items()}
