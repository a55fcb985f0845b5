from alembic import context

from quotaline.core.database import get_engine
from quotaline.core.models import Base
from quotaline.discovery import load_models

load_models()

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
