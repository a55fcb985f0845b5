"""Months, quarters and years as half-open intervals of days."""

from dataclasses import dataclass
from datetime import date

from quotaline.core.errors import FieldError
from quotaline.targets.models import PeriodType

MONTH_COUNTS = {PeriodType.MONTH: 1, PeriodType.QUARTER: 3, PeriodType.YEAR: 12}


@dataclass(frozen=True)
class Period:
    type: PeriodType
    start: date

    @property
    def end(self) -> date:
        """The first day after the period."""
        year_count, month_index = divmod(self.start.month - 1 + MONTH_COUNTS[self.type], 12)
        return date(self.start.year + year_count, month_index + 1, 1)

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days

    def count_elapsed_days(self, today: date) -> int:
        """`today` counts as elapsed."""
        return min(max((today - self.start).days + 1, 0), self.day_count)


def find_period(period_type: PeriodType, day: date) -> Period:
    """Return the period that contains `day`."""
    first_month = day.month - (day.month - 1) % MONTH_COUNTS[period_type]
    return Period(period_type, date(day.year, first_month, 1))


def parse_period(period_type: PeriodType, period_start: date) -> Period:
    period = find_period(period_type, period_start)
    if period.start != period_start:
        detail = f"periodStart {period_start} is not the first day of a {period_type}"
        raise FieldError("periodStart", "not_period_start", detail)
    return period
