"""Support recent pulls."""

import sqlalchemy as sa
from alembic import op

revision = "6e1d4b8c2f57"
down_revision = "a41c7e52d9b6"


def upgrade() -> None:
    for column_name in ("truncated_entities", "truncated_own_entities"):
        op.add_column("manifests", sa.Column(column_name, sa.ARRAY(sa.Text())))
    # Random ids do not compress, and the attempt is slow.
    op.execute("ALTER TABLE manifests ALTER COLUMN entries SET STORAGE EXTERNAL")
    for table_name in ("contacts", "documents", "comments", "stage_changes"):
        op.create_index(f"ix_{table_name}_company_id_updated_at", table_name, ["company_id", "updated_at"])
