"""A pull compares the caller's working set with the manifest of what the device already has."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.visibility import build_id_filter
from quotaline.core.rows import get_schema_columns, validate_rows
from quotaline.sync.entities import MODEL_BY_ENTITY
from quotaline.sync.manifests import delete_superseded_manifests, find_manifest, store_manifest
from quotaline.sync.schemas import SCHEMA_BY_ENTITY, ChangedRecords, SyncRead
from quotaline.sync.working_set import ENTRY_SIZE, ID_SIZE, load_working_set

PAGE_SIZE = 4000


@dataclass
class Difference:
    changed_ids: dict[str, list[UUID]] = field(default_factory=dict)
    removed_ids: dict[str, list[UUID]] = field(default_factory=dict)
    # What the device has once it applies this page.
    delivered_entries: dict[str, bytes] = field(default_factory=dict)
    has_more: bool = False


def split_entries(packed_entries: bytes) -> set[bytes]:
    return {
        packed_entries[offset : offset + ENTRY_SIZE] for offset in range(0, len(packed_entries), ENTRY_SIZE)
    }


def compare_entries(known_entries: dict[str, bytes], current_entries: dict[str, bytes]) -> Difference:
    difference = Difference(delivered_entries=dict(current_entries))
    remaining_capacity = PAGE_SIZE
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


def load_changed_records(context: Context, changed_ids: dict[str, list[UUID]]) -> ChangedRecords:
    records: dict[str, object] = {entity_name: [] for entity_name in MODEL_BY_ENTITY}
    for entity_name, record_ids in changed_ids.items():
        model = MODEL_BY_ENTITY[entity_name]
        schema = SCHEMA_BY_ENTITY[entity_name]
        statement = select(*get_schema_columns(model, schema)).where(build_id_filter(model.id, record_ids))
        records[entity_name] = validate_rows(schema, context.session.execute(statement).all())
    return ChangedRecords.model_validate(records)


def pull_changes(context: Context, cursor: str | None) -> SyncRead:
    session = context.session
    manifest = find_manifest(session, context.user.id, cursor)
    if manifest:
        delete_superseded_manifests(session, manifest)
    session.commit()

    # The stamps and the records must come from one snapshot.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    working_set = load_working_set(context)
    known_entries = dict(zip(manifest.entity_names, manifest.entries, strict=True)) if manifest else {}
    difference = compare_entries(known_entries, working_set.entries)
    changed_records = load_changed_records(context, difference.changed_ids)
    session.commit()

    next_manifest = manifest
    if next_manifest is None or difference.changed_ids or difference.removed_ids:
        next_manifest = store_manifest(
            session, context.user.id, manifest, difference.delivered_entries, is_final=not difference.has_more
        )
    return SyncRead(
        cursor=str(next_manifest.id),
        is_reset=manifest is None,
        has_more=difference.has_more,
        changed_records=changed_records,
        removed_ids={
            entity_name: difference.removed_ids.get(entity_name, []) for entity_name in MODEL_BY_ENTITY
        },
        truncated_entities=working_set.truncated_entities,
    )
