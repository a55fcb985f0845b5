"""Index the order by name"""

import sqlalchemy as sa
from alembic import op

revision = "9097d660a477"
down_revision = "d8ec6b65001e"


def upgrade() -> None:
    op.create_index(
        "ix_contacts_name_order",
        "contacts",
        ["company_id", sa.literal_column('"left"(search_text COLLATE "C", 200)'), "id"],
    )
    op.create_index(
        "ix_customers_name_order",
        "customers",
        ["company_id", sa.literal_column('"left"(search_text COLLATE "C", 200)'), "id"],
    )
    op.create_index(
        "ix_leads_name_order",
        "leads",
        ["company_id", sa.literal_column('"left"(search_text COLLATE "C", 200)'), "id"],
    )
