"""What closing an opportunity does to targets. Reads of progress never depend on it."""

from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.jobs import enqueue_after_commit
from quotaline.opportunities.models import Opportunity
from quotaline.targets.models import TargetRecomputation


def queue_target_recomputation(session: Session, opportunity: Opportunity) -> None:
    """Call when a win is made, changed or undone."""
    time_zone = ZoneInfo(session.get_one(Company, opportunity.company_id).time_zone)
    closed_at = opportunity.closed_at or get_current_time()
    session.add(
        TargetRecomputation(
            company_id=opportunity.company_id,
            owner_id=opportunity.owner_id,
            closed_on=closed_at.astimezone(time_zone).date(),
        )
    )
    enqueue_after_commit(session, "recompute_targets")
