from functools import cache
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from quotaline.core.database import get_engine
from quotaline.core.redis import get_redis
from quotaline.health.schemas import Availability, HealthRead, MigrationState

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


@cache
def load_revisions() -> list[str]:
    """Return this release's revisions, newest first."""
    return [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]


def check_database() -> tuple[Availability, MigrationState]:
    try:
        with get_engine().connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except SQLAlchemyError:
        return "unavailable", "unknown"
    # An unknown revision is a newer release's: during an upgrade, the old processes still serve.
    is_pending = revision is None or revision in load_revisions()[1:]
    return "ok", "pending" if is_pending else "ok"


def check_redis() -> Availability:
    try:
        get_redis().ping()
    except RedisError:
        return "unavailable"
    return "ok"


def check_health() -> HealthRead:
    database, migrations = check_database()
    redis = check_redis()
    return HealthRead(
        status="unavailable" if migrations != "ok" else "ok" if redis == "ok" else "degraded",
        database=database,
        migrations=migrations,
        redis=redis,
    )
