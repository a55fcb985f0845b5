"""A pull compares the caller's working set with the manifest of what the device already has."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.access.visibility import build_id_filter
from quotaline.core.rows import get_schema_columns, iterate_row_values
from quotaline.sync.entities import MODEL_BY_ENTITY
from quotaline.sync.entries import compare_entries
from quotaline.sync.manifests import delete_superseded_manifests, find_manifest, store_manifest
from quotaline.sync.modes import PullMode
from quotaline.sync.recent import load_recent_working_set
from quotaline.sync.schemas import SCHEMA_BY_ENTITY, ChangedRecords, SyncRead
from quotaline.sync.working_set import load_working_set

PAGE_SIZE = 4000


def load_changed_records(context: Context, changed_ids: dict[str, list[UUID]]) -> ChangedRecords:
    records: dict[str, object] = {entity_name: [] for entity_name in MODEL_BY_ENTITY}
    for entity_name, record_ids in changed_ids.items():
        model = MODEL_BY_ENTITY[entity_name]
        schema = SCHEMA_BY_ENTITY[entity_name]
        statement = select(*get_schema_columns(model, schema)).where(build_id_filter(model.id, record_ids))
        records[entity_name] = iterate_row_values(schema, context.session.execute(statement).all())
    return ChangedRecords.model_validate(records)


def pull_changes(context: Context, cursor: str | None, mode: PullMode) -> SyncRead:
    session = context.session
    manifest = find_manifest(session, context.user.id, cursor)
    if manifest:
        delete_superseded_manifests(session, manifest)
    session.commit()

    # The stamps and the records must come from one snapshot.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    recent_set = load_recent_working_set(context, manifest) if manifest and mode is PullMode.RECENT else None
    working_set = recent_set or load_working_set(context)
    difference = compare_entries(manifest.get_entries() if manifest else {}, working_set.entries, PAGE_SIZE)
    changed_records = load_changed_records(context, difference.changed_ids)
    session.commit()

    next_manifest = manifest
    if next_manifest is None or difference.changed_ids or difference.removed_ids:
        delivered_set = replace(working_set, entries=difference.delivered_entries)
        next_manifest = store_manifest(
            session, context.user.id, manifest, delivered_set, is_final=not difference.has_more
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
        truncated_own_entities=working_set.truncated_own_entities,
    )
