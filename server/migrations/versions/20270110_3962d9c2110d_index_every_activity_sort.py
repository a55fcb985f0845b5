"""index every activity sort"""

import sqlalchemy as sa
from alembic import op

revision = "3962d9c2110d"
down_revision = "869a000c86dc"


def upgrade() -> None:
    op.create_index(
        "ix_activities_by_due_at",
        "activities",
        [
            "company_id",
            sa.literal_column("COALESCE(due_at, '9999-01-01 00:00:00+00'::timestamp with time zone)"),
            "id",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_activities_company_id_updated_at_id"),
        "activities",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
