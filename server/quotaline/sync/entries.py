"""An entry is 16 bytes of a record's id and 8 bytes of its `updated_at`."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import CTE, LargeBinary, SQLColumnExpression, func, literal, select

ENTRY_SIZE = 24
ID_SIZE = 16

# Concatenated entries, by entity name.
Entries = dict[str, bytes]


@dataclass
class Difference:
    changed_ids: dict[str, list[UUID]] = field(default_factory=dict)
    removed_ids: dict[str, list[UUID]] = field(default_factory=dict)
    # What the device has once it applies this page.
    delivered_entries: Entries = field(default_factory=dict)
    has_more: bool = False


def build_entry(
    id_column: SQLColumnExpression[UUID], updated_at_column: SQLColumnExpression[datetime]
) -> SQLColumnExpression[bytes]:
    return func.uuid_send(id_column, type_=LargeBinary).concat(func.timestamptz_send(updated_at_column))


def pack_entries(rows: CTE) -> SQLColumnExpression[bytes]:
    entry = build_entry(rows.c.id, rows.c.updated_at)
    return select(func.string_agg(entry, literal(b"", LargeBinary), type_=LargeBinary)).scalar_subquery()


def count_entries(packed_entries: bytes) -> int:
    return len(packed_entries) // ENTRY_SIZE


def split_entries(packed_entries: bytes) -> set[bytes]:
    return {
        packed_entries[offset : offset + ENTRY_SIZE] for offset in range(0, len(packed_entries), ENTRY_SIZE)
    }


def put_entry(packed_entries: bytes, entry: bytes) -> bytes:
    """Replace the entry that has the same id, or append `entry`."""
    offset = packed_entries.find(entry[:ID_SIZE])
    # A client chooses its ids, so one can equal the bytes that span two entries.
    while offset > 0 and offset % ENTRY_SIZE:
        offset = packed_entries.find(entry[:ID_SIZE], offset + 1)
    if offset < 0:
        return packed_entries + entry
    return packed_entries[:offset] + entry + packed_entries[offset + ENTRY_SIZE :]


def compare_entries(known_entries: Entries, current_entries: Entries, page_size: int) -> Difference:
    difference = Difference(delivered_entries=dict(current_entries))
    remaining_capacity = page_size
    for entity_name, packed_entries in current_entries.items():
        packed_known_entries = known_entries.get(entity_name, b"")
        if packed_entries == packed_known_entries:
            continue
        known, current = split_entries(packed_known_entries), split_entries(packed_entries)
        changed = list(current - known)
        sent, deferred = changed[:remaining_capacity], changed[remaining_capacity:]
        remaining_capacity -= len(sent)
        outdated_by_id = {entry[:ID_SIZE]: entry for entry in known - current}
        removed = outdated_by_id.keys() - {entry[:ID_SIZE] for entry in changed}
        if sent:
            difference.changed_ids[entity_name] = [UUID(bytes=entry[:ID_SIZE]) for entry in sent]
        if removed:
            difference.removed_ids[entity_name] = [UUID(bytes=record_id) for record_id in removed]
        if deferred:
            # The device keeps its outdated copy of a deferred record, so the manifest does too.
            outdated = [outdated_by_id.get(entry[:ID_SIZE], b"") for entry in deferred]
            difference.delivered_entries[entity_name] = b"".join([*(current & known), *sent, *outdated])
            difference.has_more = True
    return difference
