"""Stores and expires manifests."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, LargeBinary, delete, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.sync.models import Manifest
from quotaline.sync.working_set import WorkingSet

MANIFEST_LIFETIME = timedelta(days=30)
MAX_MANIFESTS_PER_USER = 40


def find_manifest(session: Session, user_id: UUID, cursor: str | None) -> Manifest | None:
    """Return None for a missing, malformed, unknown, expired or other user's cursor."""
    try:
        manifest_id = UUID(cursor or "")
    except ValueError:
        return None
    return session.scalar(
        select(Manifest).where(
            Manifest.id == manifest_id,
            Manifest.user_id == user_id,
            Manifest.created_at > get_current_time() - MANIFEST_LIFETIME,
        )
    )


def delete_manifests(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Skip rows that another transaction is deleting: waiting for them can deadlock concurrent pulls."""
    unlocked_ids = select(Manifest.id).where(*conditions).with_for_update(skip_locked=True)
    session.execute(
        delete(Manifest).where(Manifest.id.in_(unlocked_ids)).execution_options(synchronize_session=False)
    )


def delete_superseded_manifests(session: Session, presented_manifest: Manifest) -> None:
    """A device that presents a final cursor has stored it, and never presents an earlier one."""
    if presented_manifest.is_final:
        delete_manifests(
            session,
            Manifest.user_id == presented_manifest.user_id,
            Manifest.chain_id == presented_manifest.chain_id,
            Manifest.created_at < presented_manifest.created_at,
        )


def store_manifest(
    session: Session,
    user_id: UUID,
    previous_manifest: Manifest | None,
    delivered_set: WorkingSet,
    *,
    is_final: bool,
) -> Manifest:
    excess_ids = (
        select(Manifest.id)
        .where(Manifest.user_id == user_id)
        .order_by(Manifest.created_at.desc())
        .offset(MAX_MANIFESTS_PER_USER - 1)
    )
    delete_manifests(session, Manifest.id.in_(excess_ids))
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
