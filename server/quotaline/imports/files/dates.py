"""Reads dates, with or without a time, as people type them."""

import re
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from functools import cache

from babel.dates import get_month_names

from quotaline.core.schemas import MAX_YEAR, MIN_YEAR
from quotaline.core.search import normalize_text
from quotaline.imports.schemas import ValueFormat

MAX_DATE_LENGTH = 60
MONTH_NAME_LOCALES = ("en", "en_GB", "es", "de", "fr", "pt", "it")
CLOCK_TIME = re.compile(
    r"[t\s](?P<hour>\d{1,2})(?P<rest>:\d\d(?::\d\d(?:\.\d+)?)?)\s*(?:(?P<meridiem>[ap])\.?\s?m\.?)?"
    r"\s*(?:(?P<offset>[+-]\d\d(?::?\d\d)?)|(?P<utc>z|utc|gmt))?$"
)
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
# Days since SERIAL_EPOCH, which a spreadsheet saves when a date cell loses its format: 1982 to 2064.
SERIAL_DATE = re.compile(r"[345]\d{4}(\.\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
# Two-digit years below this one are in the 2000s.
CENTURY_PIVOT = 70

YearMonthDay = tuple[str, str | int, str]


@cache
def build_month_index() -> dict[str, int]:
    return {
        normalize_text(name).rstrip("."): number
        for locale in MONTH_NAME_LOCALES
        for names in (get_month_names("wide", locale=locale), get_month_names("abbreviated", locale=locale))
        for number, name in names.items()
    }


def split_date(text: str) -> tuple[YearMonthDay, YearMonthDay] | None:
    """Return the parts of `text` with the day read first, and with the month read first."""
    compact_date = COMPACT_DATE.fullmatch(text)
    numbers = list(compact_date.groups()) if compact_date else re.findall(r"\d+", text)
    months = [build_month_index()[word] for word in re.findall("[a-z]+", text) if word in build_month_index()]
    if len(numbers) == 2 and months:
        year, day = numbers if len(numbers[0]) == 4 else reversed(numbers)
        # The last name counts, because the Spanish "mar" for Tuesday can precede the month.
        return (year, months[-1], day), (year, months[-1], day)
    if len(numbers) != 3 or months:
        return None
    first, second, third = numbers
    if len(first) == 4:
        return (first, second, third), (first, second, third)
    return (third, second, first), (third, first, second)


def build_date(year_text: str, month: str | int, day: str) -> date:
    year = int(year_text)
    if len(year_text) == 2:
        year += 2000 if year < CENTURY_PIVOT else 1900
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"year {year} is out of range")
    return date(year, int(month), int(day))


def build_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    return time.fromisoformat(f"{hour:02}{match['rest']}{'Z' if match['utc'] else match['offset'] or ''}")


def parse_date(text: str) -> dict[ValueFormat, date]:
    """Return the value of `text` in each format that it is valid in: a datetime if it has a time."""
    if SERIAL_DATE.fullmatch(text):
        day = SERIAL_EPOCH + timedelta(int(float(text)))
        return {"dayFirst": day, "monthFirst": day}
    if len(text) > MAX_DATE_LENGTH:
        return {}
    normalized_text = normalize_text(text)
    time_match = CLOCK_TIME.search(normalized_text)
    readings = split_date(normalized_text[: time_match.start()] if time_match else normalized_text)
    values: dict[ValueFormat, date] = {}
    value_formats: tuple[ValueFormat, ...] = ("dayFirst", "monthFirst")
    for value_format, parts in zip(value_formats, readings or (), strict=False):
        with suppress(ValueError, OverflowError):
            day = build_date(*parts)
            values[value_format] = datetime.combine(day, build_time(time_match)) if time_match else day
    return values
