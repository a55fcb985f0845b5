from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from quotaline.core.database import open_transaction
from quotaline.sync import manifests
from quotaline.sync.models import Manifest
from quotaline.sync.working_set import WorkingSet


@pytest.fixture(autouse=True)
def limit_manifests_to_two(monkeypatch):
    monkeypatch.setattr(manifests, "MAX_MANIFESTS_PER_USER", 2)


def store_empty_manifest(actor):
    with open_transaction() as session:
        session.execute(text("SET LOCAL lock_timeout = '1s'"))
        return manifests.store_manifest(
            session, UUID(actor.id), None, WorkingSet({"leads": b""}, [], []), is_final=True
        ).id


def test_only_the_newest_manifests_are_kept(org):
    manifest_ids = [store_empty_manifest(org.rep) for _ in range(3)]

    with open_transaction() as session:
        assert set(session.scalars(select(Manifest.id))) == set(manifest_ids[1:])


def test_pull_does_not_wait_for_a_manifest_that_another_pull_has_locked(org):
    oldest_id = store_empty_manifest(org.rep)
    store_empty_manifest(org.rep)

    with open_transaction() as other_session:
        other_session.get(Manifest, oldest_id, with_for_update=True)
        store_empty_manifest(org.rep)

        assert other_session.scalar(select(func.count(Manifest.id))) == 3
