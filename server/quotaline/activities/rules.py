"""The valid states of an activity. The app's `activityRules.ts` derives the same values."""

from datetime import datetime
from typing import Any

from quotaline.activities.models import Activity, ActivityType
from quotaline.core.clock import get_current_time
from quotaline.core.errors import FieldError

POSITION_FIELDS = ("check_in_lat", "check_in_lng", "check_in_accuracy")


def normalize_values(values: dict[str, Any]) -> dict[str, Any]:
    """Add the values that the request's own values imply."""
    implied_values: dict[str, Any] = {}
    if values.get("type", ActivityType.CALL) is not ActivityType.CALL:
        implied_values["outcome"] = None
    if "check_in_at" in values and values["check_in_at"] is None:
        implied_values |= dict.fromkeys(POSITION_FIELDS)
    # A phone whose clock runs fast must still be able to check in and out.
    now = get_current_time()
    clamped_times = {
        name: min(values[name], now) for name in ("check_in_at", "check_out_at") if values.get(name)
    }
    completion = {"done": True} if values.get("check_out_at") else {}
    return implied_values | values | clamped_times | completion


def check_type_fields(activity: Activity) -> None:
    if activity.outcome and activity.type is not ActivityType.CALL:
        raise FieldError("outcome", "call_only", f"outcome is for calls; type is {activity.type}")
    if activity.type is not ActivityType.VISIT and (activity.check_in_at or activity.photo_urls):
        raise FieldError("type", "visit_only", f"check-in and photos are for visits; type is {activity.type}")


def check_position(activity: Activity) -> None:
    if all(getattr(activity, name) is None for name in POSITION_FIELDS):
        return
    if activity.check_in_at is None:
        raise FieldError("checkInAt", "not_checked_in", "a position requires checkInAt")
    for field_name, value in (("checkInLat", activity.check_in_lat), ("checkInLng", activity.check_in_lng)):
        if value is None:
            raise FieldError(field_name, "required", "a position requires both checkInLat and checkInLng")


def check_check_out(activity: Activity) -> None:
    if activity.check_out_at is None:
        if activity.done and activity.check_in_at:
            raise FieldError("checkOutAt", "check_out_required", "a checked-in visit ends with checkOutAt")
        return
    if activity.check_in_at is None:
        raise FieldError("checkInAt", "not_checked_in", "checkOutAt requires checkInAt")
    if activity.check_out_at < activity.check_in_at:
        raise FieldError("checkOutAt", "check_out_before_check_in", "checkOutAt is before checkInAt")
    if not activity.done:
        raise FieldError("done", "visit_checked_out", "done cannot be false while checkOutAt is set")
    if not activity.result:
        raise FieldError("result", "required", "checkOutAt requires a result")


def check_activity(activity: Activity) -> None:
    check_type_fields(activity)
    check_position(activity)
    check_check_out(activity)


def compute_completed_at(activity: Activity, action_time: datetime) -> datetime | None:
    if not activity.done:
        return None
    return activity.check_out_at or activity.completed_at or action_time
