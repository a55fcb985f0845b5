from datetime import date

import pytest

from quotaline.targets.models import PeriodType
from quotaline.targets.periods import find_period


@pytest.mark.parametrize(
    ("period_type", "day", "expected_start", "expected_end"),
    [
        (PeriodType.MONTH, date(2028, 2, 29), date(2028, 2, 1), date(2028, 3, 1)),
        (PeriodType.MONTH, date(2027, 12, 31), date(2027, 12, 1), date(2028, 1, 1)),
        (PeriodType.QUARTER, date(2027, 6, 30), date(2027, 4, 1), date(2027, 7, 1)),
        (PeriodType.QUARTER, date(2027, 10, 1), date(2027, 10, 1), date(2028, 1, 1)),
        (PeriodType.YEAR, date(2027, 7, 4), date(2027, 1, 1), date(2028, 1, 1)),
    ],
)
def test_find_period_returns_a_half_open_interval(period_type, day, expected_start, expected_end):
    period = find_period(period_type, day)

    assert (period.start, period.end) == (expected_start, expected_end)


@pytest.mark.parametrize(
    ("today", "expected_count"),
    [(date(2026, 12, 1), 0), (date(2027, 1, 1), 1), (date(2027, 3, 31), 90), (date(2027, 9, 1), 90)],
)
def test_elapsed_days_stay_within_the_period(today, expected_count):
    assert find_period(PeriodType.QUARTER, date(2027, 1, 1)).count_elapsed_days(today) == expected_count
