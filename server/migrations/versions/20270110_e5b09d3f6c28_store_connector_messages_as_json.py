"""Store connector messages as JSON, with one text per language"""

from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e5b09d3f6c28"
down_revision = "c82f5a1d7e36"


def upgrade() -> None:
    for table_name, column_name in [("integrations", "last_status"), ("routing_requests", "last_error")]:
        # A value is JSON text, or an English message that stays until the next call replaces it.
        conversion = f"""
            CASE WHEN starts_with({column_name}, '{{"en"') THEN CAST({column_name} AS jsonb)
                 WHEN {column_name} IS NOT NULL
                 THEN jsonb_build_object('en', {column_name}, 'es', {column_name})
            END"""
        op.alter_column(table_name, column_name, type_=postgresql.JSONB(), postgresql_using=conversion)
