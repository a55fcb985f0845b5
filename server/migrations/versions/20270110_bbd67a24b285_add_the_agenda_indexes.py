"""add the agenda indexes"""

import sqlalchemy as sa
from alembic import op

revision = "bbd67a24b285"
down_revision = "0b5f8f3b14e6"


def upgrade() -> None:
    op.create_index(
        "ix_activities_open_by_due_at",
        "activities",
        [
            "company_id",
            sa.literal_column("COALESCE(due_at, '9999-01-01 00:00:00+00'::timestamp with time zone)"),
            "id",
        ],
        unique=False,
        postgresql_where=sa.text("NOT done"),
    )
    op.create_index(
        "ix_activities_search_text",
        "activities",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
