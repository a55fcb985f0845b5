"""Add the version floor."""

import sqlalchemy as sa
from alembic import op

revision = "c82f5a1d7e36"
down_revision = "6e1d4b8c2f57"


def upgrade() -> None:
    op.add_column("companies", sa.Column("version_floor", sa.Integer(), server_default="0", nullable=False))
