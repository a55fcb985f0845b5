"""The feed has no table. These indexes order the tables that it reads."""

from sqlalchemy import Index, text

from quotaline.activities.models import Activity
from quotaline.opportunities.models import StageChange

Index(
    "ix_activities_owner_feed",
    Activity.owner_id,
    Activity.completed_at,
    Activity.id,
    postgresql_where=text("completed_at IS NOT NULL"),
)
Index(
    "ix_activities_visit_feed",
    Activity.company_id,
    Activity.completed_at,
    Activity.id,
    postgresql_where=text("type = 'visit' AND completed_at IS NOT NULL"),
)
Index("ix_stage_changes_owner_feed", StageChange.owner_id, StageChange.occurred_at, StageChange.id)
