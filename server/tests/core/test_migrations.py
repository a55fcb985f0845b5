from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from quotaline.core.database import get_engine
from quotaline.core.models import Base


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
