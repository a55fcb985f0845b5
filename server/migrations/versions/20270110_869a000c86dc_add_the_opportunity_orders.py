"""add the opportunity orders"""

import sqlalchemy as sa
from alembic import op

revision = "869a000c86dc"
down_revision = "f4a644de064c"


def upgrade() -> None:
    op.create_index(
        "ix_opportunities_amount_order",
        "opportunities",
        ["company_id", sa.literal_column("coalesce(amount, 0::numeric)"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_opportunities_company_id_stage_entered_at_id"),
        "opportunities",
        ["company_id", "stage_entered_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_opportunities_expected_close_order",
        "opportunities",
        ["company_id", sa.literal_column("coalesce(expected_close, '9999-12-31'::date)"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_opportunities_stage_id_stage_entered_at_id"),
        "opportunities",
        ["stage_id", "stage_entered_at", "id"],
        unique=False,
    )
