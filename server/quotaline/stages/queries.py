from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.stages.models import Stage, StageKind


def load_stages(session: Session, company_id: UUID) -> list[Stage]:
    """Return the company's stages in pipeline order: the open stages, then won, then lost."""
    return list(session.scalars(select(Stage).where(Stage.company_id == company_id).order_by(Stage.order)))


def get_open_stages(stages: list[Stage]) -> list[Stage]:
    return [stage for stage in stages if stage.kind is StageKind.OPEN]
