"""The status changes that a lead allows. `utils/leads.ts` in the app has the same table."""

from quotaline.core.errors import FieldError, RuleError
from quotaline.leads.models import Lead, LeadStatus
from quotaline.leads.schemas import LeadUpdate

NEXT_STATUSES: dict[LeadStatus, set[LeadStatus]] = {
    LeadStatus.NEW: {LeadStatus.CONTACTED, LeadStatus.DISQUALIFIED},
    LeadStatus.CONTACTED: {LeadStatus.QUALIFIED, LeadStatus.DISQUALIFIED},
    LeadStatus.QUALIFIED: {LeadStatus.CONVERTED, LeadStatus.DISQUALIFIED},
    LeadStatus.DISQUALIFIED: {LeadStatus.NEW},
    LeadStatus.CONVERTED: set(),
}


def check_not_converted(lead: Lead) -> None:
    if lead.status is LeadStatus.CONVERTED:
        raise RuleError("lead_converted", f"lead {lead.id} is converted and read-only")


def check_transition(lead: Lead, status: LeadStatus) -> None:
    # Repeating the current status is allowed: a follow-up may have set it without a version change.
    if status is not lead.status and status not in NEXT_STATUSES[lead.status]:
        raise FieldError(
            "status", "invalid_lead_transition", f"status cannot change from {lead.status} to {status}"
        )


def resolve_status_changes(lead: Lead, body: LeadUpdate) -> dict[str, object]:
    """Check the status that `body` asks for, and return the disqualification reason that goes with it."""
    status = body.status or lead.status
    if status is LeadStatus.CONVERTED:
        detail = "status becomes converted only through POST /leads/{id}/convert"
        raise FieldError("status", "invalid_lead_transition", detail)
    check_transition(lead, status)
    if status is not LeadStatus.DISQUALIFIED:
        if body.disqualify_reason:
            detail = f"disqualifyReason must be empty when status is {status}"
            raise FieldError("disqualifyReason", "invalid", detail)
        return {"disqualify_reason": None}
    is_reason_sent = "disqualify_reason" in body.model_fields_set
    reason = body.disqualify_reason if is_reason_sent else lead.disqualify_reason
    if not reason:
        detail = "disqualifyReason is required when status is disqualified"
        raise RuleError("disqualify_reason_required", detail, {"disqualifyReason": "required"})
    return {"disqualify_reason": reason}
