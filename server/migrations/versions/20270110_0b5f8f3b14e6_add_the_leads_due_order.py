"""Add the leads due order."""

import sqlalchemy as sa
from alembic import op

revision = "0b5f8f3b14e6"
down_revision = "756b762a44d5"


def upgrade() -> None:
    op.add_column(
        "leads",
        sa.Column(
            "due_order",
            sa.Interval(),
            sa.Computed(
                "COALESCE(due_at - '1970-01-01 00:00:00+00'::timestamptz,"
                " '3000-01-01 00:00:00+00'::timestamptz - created_at)",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_leads_company_id_due_order_id"), "leads", ["company_id", "due_order", "id"], unique=False
    )
    op.create_index(
        op.f("ix_leads_company_id_status_owner_id"),
        "leads",
        ["company_id", "status", "owner_id"],
        unique=False,
    )
