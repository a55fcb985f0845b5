"""Add target recomputations and dashboard indexes"""

import sqlalchemy as sa
from alembic import op

revision = "f4a644de064c"
down_revision = "bbd67a24b285"


def upgrade() -> None:
    op.create_table(
        "target_recomputations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("closed_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_target_recomputations_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_target_recomputations_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_target_recomputations")),
    )
    op.create_index(
        "ix_activities_completed_visits",
        "activities",
        ["company_id", "completed_at"],
        unique=False,
        postgresql_include=["owner_id", "id"],
        postgresql_where=sa.text("type = 'visit'"),
    )
    op.create_index(
        "ix_customers_at_risk",
        "customers",
        ["company_id"],
        unique=False,
        postgresql_include=["owner_id", "territory_id"],
        postgresql_where=sa.text("lifecycle = 'at_risk'"),
    )
    op.create_index(
        "ix_opportunities_open_figures",
        "opportunities",
        ["company_id", "expected_close"],
        unique=False,
        postgresql_include=[
            "owner_id",
            "customer_id",
            "stage_id",
            "currency",
            "amount",
            "probability",
            "last_activity_at",
        ],
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_opportunities_lost_reasons",
        "opportunities",
        ["stage_id", "closed_at"],
        unique=False,
        postgresql_include=["owner_id", "lost_reason"],
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.add_column("targets", sa.Column("notified_amount", sa.Numeric(precision=19, scale=4), nullable=True))
