"""Add sign-in attempts"""

import sqlalchemy as sa
from alembic import op

revision = "7e292afad495"
down_revision = "d2e9bd59e3a0"


def upgrade() -> None:
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("app_state", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("provider_state", sa.Text(), nullable=True),
        sa.Column("provider_nonce", sa.Text(), nullable=False),
        sa.Column("provider_code_verifier", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sign_in_attempts_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_attempts")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sign_in_attempts_code_hash")),
        sa.UniqueConstraint("provider_state", name=op.f("uq_sign_in_attempts_provider_state")),
    )
    op.create_index(
        "ix_sign_in_attempts_client_address",
        "sign_in_attempts",
        ["client_address", "created_at"],
        unique=False,
    )
