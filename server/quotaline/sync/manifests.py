"""Stores and expires manifests."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Delete, LargeBinary, bindparam, delete, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.core.query_plans import mark_key_lookup
from quotaline.sync.models import Manifest
from quotaline.sync.working_set import WorkingSet

MANIFEST_LIFETIME = timedelta(days=30)
MAX_MANIFESTS_PER_USER = 40


def build_deletion(*conditions: ColumnElement[bool]) -> Delete:
    """Skip rows that another transaction is deleting: waiting for them can deadlock concurrent pulls."""
    unlocked_ids = select(Manifest.id).where(*conditions).with_for_update(skip_locked=True)
    return delete(Manifest).where(Manifest.id.in_(unlocked_ids)).execution_options(synchronize_session=False)


IS_USERS_MANIFEST = Manifest.user_id == bindparam("user_id")
SELECT_MANIFEST = mark_key_lookup(
    select(Manifest).where(
        Manifest.id == bindparam("id"), IS_USERS_MANIFEST, Manifest.created_at > bindparam("expiry_time")
    )
)
DELETE_EARLIER_MANIFESTS = build_deletion(
    IS_USERS_MANIFEST,
    Manifest.chain_id == bindparam("chain_id"),
    Manifest.created_at < bindparam("created_at"),
)
DELETE_EXCESS_MANIFESTS = build_deletion(
    Manifest.id.in_(
        select(Manifest.id)
        .where(IS_USERS_MANIFEST)
        .order_by(Manifest.created_at.desc())
        .offset(bindparam("kept_count"))
    )
)


def find_manifest(session: Session, user_id: UUID, cursor: str | None) -> Manifest | None:
    """Return None for a missing, malformed, unknown, expired or other user's cursor."""
    try:
        manifest_id = UUID(cursor or "")
    except ValueError:
        return None
    expiry_time = get_current_time() - MANIFEST_LIFETIME
    return session.scalar(
        SELECT_MANIFEST, {"id": manifest_id, "user_id": user_id, "expiry_time": expiry_time}
    )


def delete_expired_manifests(session: Session) -> None:
    session.execute(build_deletion(Manifest.created_at < get_current_time() - MANIFEST_LIFETIME))


def delete_superseded_manifests(session: Session, presented: Manifest) -> None:
    """A device that presents a final cursor has stored it, and never presents an earlier one."""
    if presented.is_final:
        session.execute(
            DELETE_EARLIER_MANIFESTS,
            {
                "user_id": presented.user_id,
                "chain_id": presented.chain_id,
                "created_at": presented.created_at,
            },
        )


def store_manifest(
    session: Session,
    user_id: UUID,
    previous_manifest: Manifest | None,
    delivered_set: WorkingSet,
    *,
    is_final: bool,
) -> Manifest:
    session.execute(DELETE_EXCESS_MANIFESTS, {"user_id": user_id, "kept_count": MAX_MANIFESTS_PER_USER - 1})
    manifest = Manifest(
        id=uuid4(),
        user_id=user_id,
        chain_id=previous_manifest.chain_id if previous_manifest else uuid4(),
        is_final=is_final,
        entity_names=list(delivered_set.entries),
        # Separate parameters travel in binary. One array parameter would be encoded as text.
        entries=array(list(delivered_set.entries.values()), type_=LargeBinary),
        truncated_entities=delivered_set.truncated_entities,
        truncated_own_entities=delivered_set.truncated_own_entities,
    )
    session.add(manifest)
    return manifest
