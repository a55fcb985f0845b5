"""Index the feed"""

import sqlalchemy as sa
from alembic import op

revision = "b064fbcd9ae4"
down_revision = "3962d9c2110d"


def upgrade() -> None:
    op.create_index(
        "ix_activities_owner_feed",
        "activities",
        ["owner_id", "completed_at", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_activities_visit_feed",
        "activities",
        ["company_id", "completed_at", "id"],
        unique=False,
        postgresql_where=sa.text("type = 'visit' AND completed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_stage_changes_owner_feed", "stage_changes", ["owner_id", "occurred_at", "id"], unique=False
    )
