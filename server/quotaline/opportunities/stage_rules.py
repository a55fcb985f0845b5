"""Which stage an opportunity may enter, and who may change a closed one."""

from collections.abc import Iterable
from uuid import UUID

from quotaline.access.context import Context
from quotaline.core.clock import get_current_date, get_start_of_day
from quotaline.core.errors import FieldError, NotFoundError, RuleError
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import Stage, StageKind
from quotaline.stages.queries import get_open_stages


def get_stage(stages: list[Stage], stage_id: UUID) -> Stage:
    for stage in stages:
        if stage.id == stage_id:
            return stage
    raise NotFoundError(f"Stage {stage_id} does not exist")


def get_filled_fields(opportunity: Opportunity) -> set[str]:
    """Return the requirable fields that have a value. An amount of 0 has none."""
    values = {
        "amount": opportunity.amount,
        "expectedClose": opportunity.expected_close,
        "lineItems": opportunity.line_items,
        "lostReason": opportunity.lost_reason,
    }
    return {field_name for field_name, value in values.items() if value}


def find_missing_fields(opportunity: Opportunity, stage: Stage) -> list[str]:
    required_fields = [*stage.required_fields, *(["lostReason"] if stage.kind is StageKind.LOST else [])]
    filled_fields = get_filled_fields(opportunity)
    return [field_name for field_name in required_fields if field_name not in filled_fields]


def is_single_step(stages: list[Stage], opportunity: Opportunity, destination: Stage) -> bool:
    if destination.kind is StageKind.LOST:
        return True
    if opportunity.closed_at is not None:
        return destination.id == (opportunity.last_open_stage_id or get_open_stages(stages)[-1].id)
    return abs(stages.index(destination) - stages.index(get_stage(stages, opportunity.stage_id))) == 1


def refuse_missing_fields(stage: Stage, field_names: Iterable[str]) -> None:
    if field_errors := dict.fromkeys(field_names, "required"):
        code = "lost_reason_required" if list(field_errors) == ["lostReason"] else "required_fields_missing"
        raise RuleError(code, f"stage {stage.name!r} requires {', '.join(field_errors)}", field_errors)


def check_stage_entry(context: Context, opportunity: Opportunity, stage: Stage, *, is_skip: bool) -> None:
    missing_fields = find_missing_fields(opportunity, stage)
    if is_skip and not context.has_manager_rights:
        raise RuleError(
            "stage_skipped",
            f"entering stage {stage.name!r} skips a stage, which only a manager or an admin may do",
            {"stageId": "stage_skipped", **dict.fromkeys(missing_fields, "required")},
        )
    refuse_missing_fields(stage, missing_fields)


def check_lost_reason(stage: Stage, lost_reason: str | None) -> None:
    if lost_reason and stage.kind is not StageKind.LOST:
        raise FieldError("lostReason", "not_lost", f"lostReason does not apply to stage {stage.name!r}")


def check_closing_month_is_current(context: Context, opportunity: Opportunity, action: str) -> None:
    """Results of a month that has ended are final for reps. `occurredAt` does not bypass this."""
    if opportunity.closed_at is None or context.has_manager_rights:
        return
    time_zone = context.company.time_zone
    if opportunity.closed_at < get_start_of_day(get_current_date(time_zone).replace(day=1), time_zone):
        detail = f"the month of closedAt has ended; only a manager or an admin may {action}"
        raise RuleError("closing_month_ended", detail)
