"""What an activity does to its parents. These changes move their `updated_at`, never their `version`."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from quotaline.activities.models import Activity, ActivityType, CallOutcome
from quotaline.activities.parents import Parents
from quotaline.customers.lifecycle import lock_customer, record_contact
from quotaline.leads.models import LeadStatus
from quotaline.opportunities.models import Opportunity

# A call that was completed without an outcome counts as connected.
IS_CONTACT = and_(
    Activity.done,
    or_(
        Activity.type.in_([ActivityType.MEETING, ActivityType.EMAIL]),
        Activity.check_out_at.is_not(None),
        and_(
            Activity.type == ActivityType.CALL,
            or_(Activity.outcome.is_(None), Activity.outcome == CallOutcome.CONNECTED),
        ),
    ),
)


@dataclass(frozen=True)
class Completion:
    """A completed activity's values before an edit or a deletion."""

    completed_at: datetime
    customer_id: UUID | None
    opportunity: Opportunity | None


def get_completion(activity: Activity, parents: Parents) -> Completion | None:
    if activity.completed_at is None:
        return None
    return Completion(activity.completed_at, activity.customer_id, parents.opportunity)


def find_last_completion_time(session: Session, *filters: ColumnElement[bool]) -> datetime | None:
    return session.scalar(select(func.max(Activity.completed_at)).where(*filters))


def retract_completion(session: Session, completion: Completion | None) -> None:
    """Recompute each parent's date that came from `completion`, from the activities as they now are."""
    if completion is None:
        return
    opportunity = completion.opportunity
    if opportunity and opportunity.last_activity_at == completion.completed_at:
        completed_at = find_last_completion_time(session, Activity.opportunity_id == opportunity.id)
        opportunity.last_activity_at = max(
            opportunity.stage_entered_at, completed_at or opportunity.stage_entered_at
        )
    customer = lock_customer(session, completion.customer_id) if completion.customer_id else None
    if customer and customer.last_contact_at == completion.completed_at:
        customer.last_contact_at = find_last_completion_time(
            session, Activity.customer_id == customer.id, IS_CONTACT
        )


def apply_completion(session: Session, activity: Activity, parents: Parents) -> None:
    if activity.completed_at is None:
        return
    if parents.opportunity:
        parents.opportunity.last_activity_at = max(
            parents.opportunity.last_activity_at, activity.completed_at
        )
    if activity.customer_id and find_last_completion_time(session, Activity.id == activity.id, IS_CONTACT):
        record_contact(session, activity.customer_id, activity.completed_at)


def record_follow_up(activity: Activity, parents: Parents) -> None:
    if activity.done and parents.lead and parents.lead.status is LeadStatus.NEW:
        parents.lead.status = LeadStatus.CONTACTED
