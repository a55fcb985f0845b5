"""Add the users' language and the pinned items' currency"""

import sqlalchemy as sa
from alembic import op

revision = "a41c7e52d9b6"
down_revision = "9097d660a477"


def upgrade() -> None:
    op.add_column("users", sa.Column("language", sa.String(length=32), server_default="en", nullable=False))
    op.add_column("pinned_items", sa.Column("currency", sa.Text(), nullable=True))
