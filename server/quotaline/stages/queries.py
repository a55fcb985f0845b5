from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from quotaline.core.query_plans import mark_key_lookup
from quotaline.stages.models import Stage, StageKind

SELECT_STAGES = mark_key_lookup(
    select(Stage).where(Stage.company_id == bindparam("company_id")).order_by(Stage.order)
)


def load_stages(session: Session, company_id: UUID) -> list[Stage]:
    """Return the company's stages in pipeline order: the open stages, then won, then lost."""
    return list(session.scalars(SELECT_STAGES, {"company_id": company_id}))


def get_open_stages(stages: list[Stage]) -> list[Stage]:
    return [stage for stage in stages if stage.kind is StageKind.OPEN]
