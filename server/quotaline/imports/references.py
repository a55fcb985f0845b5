"""Matches a file's owner, customer, stage and product values to records."""

from collections import Counter
from collections.abc import Iterable
from difflib import get_close_matches
from enum import Enum, auto
from typing import NamedTuple
from uuid import UUID, uuid4

from quotaline.core.errors import FieldError
from quotaline.core.search import normalize_text
from quotaline.imports.outcomes import SkippedRowError, UndecidedRowError
from quotaline.imports.rows import check_text
from quotaline.imports.schemas import (
    BulkAction,
    ImportOptions,
    ReferenceKind,
    SuggestionRead,
    UnmatchedGroupRead,
    UnmatchedValueRead,
    ValueResolution,
)
from quotaline.imports.text_fields import NAME

MAX_LISTED_VALUE_COUNT = 100
# Suggesting compares each listed value with every name.
MAX_COMPARISON_COUNT = 50_000
MIN_SIMILARITY = 0.7
ACTIONS_BY_KIND: dict[ReferenceKind, list[BulkAction]] = {
    "owner": ["skip"],
    "stage": ["skip"],
    "customer": ["create", "skip"],
    "product": ["create", "omit", "skip"],
}


class Reference(NamedTuple):
    id: UUID
    name: str


class NoReference(Enum):
    OMITTED = auto()
    SKIPPED = auto()
    UNDECIDED = auto()


Resolution = Reference | NoReference


def check_resolutions(resolutions: Iterable[Resolution | None]) -> None:
    """Called after all of a row's values are resolved, so that one preview lists every unmatched value."""
    failures = {resolution for resolution in resolutions if isinstance(resolution, NoReference)}
    if NoReference.SKIPPED in failures:
        raise SkippedRowError
    if NoReference.UNDECIDED in failures:
        raise UndecidedRowError


def get_reference(resolution: Resolution) -> Reference:
    if isinstance(resolution, Reference):
        return resolution
    raise SkippedRowError if resolution is NoReference.SKIPPED else UndecidedRowError


class ReferenceResolver:
    def __init__(self, kind: ReferenceKind, options: ImportOptions) -> None:
        self.kind = kind
        # None marks a name that several records share, which counts as unmatched.
        self.reference_by_name: dict[str, Reference | None] = {}
        self.reference_by_identifier: dict[str, Reference] = {}
        # Other names that make a record the suggestion, but never the match.
        self.reference_by_hint: dict[str, Reference] = {}
        self.new_references: dict[str, Reference] = {}
        self.bulk_action = options.bulk_actions.get(kind)
        self.choice_by_key = {
            normalize_text(choice.value): choice for choice in options.resolutions if choice.kind == kind
        }
        self.resolution_by_key: dict[str, Resolution] = {}
        self.value_by_key: dict[str, str] = {}
        self.row_counts: Counter[str] = Counter()

    def add_record(self, reference: Reference, identifier: str | None = None) -> None:
        """`identifier` is unique to the record: an email address, a product code or an external id."""
        name_key = normalize_text(reference.name)
        self.reference_by_name[name_key] = None if name_key in self.reference_by_name else reference
        self.reference_by_identifier[str(reference.id)] = reference
        if identifier:
            self.reference_by_identifier[identifier] = reference

    def find_record(self, value: str) -> Reference | None:
        key = normalize_text(value)
        by_identifier = self.reference_by_identifier
        return self.reference_by_name.get(key) or by_identifier.get(value) or by_identifier.get(key)

    def resolve_value(self, name: str, identifier: str = "") -> Resolution:
        by_identifier = self.reference_by_identifier
        if reference := by_identifier.get(identifier) or self.find_record(name):
            return reference
        value = name or identifier
        key = normalize_text(value)
        if key not in self.resolution_by_key:
            self.resolution_by_key[key] = self.apply_choice(value, self.choice_by_key.get(key))
            self.value_by_key[key] = value
        self.row_counts[key] += 1
        return self.resolution_by_key[key]

    def apply_choice(self, value: str, choice: ValueResolution | None) -> Resolution:
        action = choice.action if choice else self.bulk_action
        target = choice.target if choice else None
        if action == "map":
            if reference := self.find_record(target or ""):
                return reference
            detail = f"the {self.kind} {value!r} is mapped to {target!r}, which names no single {self.kind}"
            raise FieldError("options", "invalid_resolution", detail)
        if action is not None and action not in ACTIONS_BY_KIND[self.kind]:
            raise FieldError("options", "invalid_resolution", f"{action!r} does not apply to a {self.kind}")
        if action == "create" and (name := target or value):
            new_reference = Reference(uuid4(), check_text(self.kind, name, NAME))
            return self.find_record(name) or self.new_references.setdefault(
                normalize_text(name), new_reference
            )
        if action == "skip":
            return NoReference.SKIPPED
        return NoReference.OMITTED if action == "omit" else NoReference.UNDECIDED

    def list_new_references(self, used_ids: set[UUID]) -> list[Reference]:
        """A record is created only for rows that are imported."""
        return [reference for reference in self.new_references.values() if reference.id in used_ids]

    def suggest_record(self, key: str, listed_count: int) -> SuggestionRead | None:
        if listed_count * len(self.reference_by_name) > MAX_COMPARISON_COUNT:
            return None
        candidates = self.reference_by_hint | self.reference_by_name
        close_keys = get_close_matches(key, candidates, n=1, cutoff=MIN_SIMILARITY)
        reference = candidates[close_keys[0]] if close_keys else None
        return SuggestionRead(id=reference.id, name=reference.name) if reference else None

    def describe_unmatched(self) -> UnmatchedGroupRead:
        undecided_keys = {
            key for key, resolution in self.resolution_by_key.items() if resolution is NoReference.UNDECIDED
        }
        # Undecided values take the listed slots first, so that each can be reached.
        keys_by_frequency = [key for key, _ in self.row_counts.most_common()]
        listed_keys = set(
            sorted(keys_by_frequency, key=lambda key: key not in undecided_keys)[:MAX_LISTED_VALUE_COUNT]
        )
        return UnmatchedGroupRead(
            kind=self.kind,
            actions=ACTIONS_BY_KIND[self.kind],
            value_count=len(self.row_counts),
            unresolved_count=len(undecided_keys),
            values=[
                UnmatchedValueRead(
                    value=self.value_by_key[key],
                    row_count=self.row_counts[key],
                    suggestion=self.suggest_record(key, len(listed_keys)),
                    is_resolved=key not in undecided_keys,
                )
                for key in keys_by_frequency
                if key in listed_keys
            ],
        )
