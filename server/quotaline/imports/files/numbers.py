"""Reads numbers as people type them."""

import re
import unicodedata
from decimal import Decimal

from babel.numbers import is_currency

from quotaline.imports.files.sheets import NumericText
from quotaline.imports.schemas import ValueFormat

UNIT = r"[^\d\s.,'’()+-]{0,4}"
NUMBER_WITH_UNIT = re.compile(rf"({UNIT})\s*([\d.,][\d.,'’\s]{{0,40}}?)(?:[.,]-)?\s*({UNIT})")
SPACE_BETWEEN_GROUPS = re.compile(r"['’\s](?=\d{3}(?!\d))")
# Groups of two digits occur in India: 1,20,000.
POINT_NUMBER = re.compile(r"(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?|\.\d+")
SWAP_MARKS = str.maketrans(".,", ",.")

# A symbol means the expected currency when that is among its currencies, and otherwise the first.
CURRENCIES_BY_SYMBOL = {
    "$": "USD CAD AUD NZD MXN ARS CLP COP UYU SGD HKD TWD",
    "US$": "USD",
    "CA$": "CAD",
    "C$": "CAD",
    "A$": "AUD",
    "MX$": "MXN",
    "R$": "BRL",
    "€": "EUR",
    "£": "GBP",
    "¥": "JPY CNY",
    "元": "CNY",
    "₹": "INR",
    "₩": "KRW",
    "ZŁ": "PLN",
    "KR": "SEK NOK DKK ISK",
}


def match_number(text: str) -> re.Match[str] | None:
    # NFKC turns full-width digits and marks into plain ones.
    return NUMBER_WITH_UNIT.fullmatch(unicodedata.normalize("NFKC", text))


def parse_number(text: str) -> dict[ValueFormat, Decimal]:
    """Return the value of `text` in each format that it is valid in. `find_unit` returns the rest."""
    if isinstance(text, NumericText):
        return {"decimalPoint": Decimal(text), "decimalComma": Decimal(text)}
    match = match_number(text)
    if match is None:
        return {}
    digits = SPACE_BETWEEN_GROUPS.sub("", match[2])
    spellings: dict[ValueFormat, str] = {"decimalPoint": digits, "decimalComma": digits.translate(SWAP_MARKS)}
    return {
        value_format: Decimal(spelling.replace(",", ""))
        for value_format, spelling in spellings.items()
        if POINT_NUMBER.fullmatch(spelling)
    }


def find_unit(text: str) -> str:
    """Return the currency symbol, currency code or percent sign beside a number."""
    match = match_number(text)
    return (match[3] or match[1]) if match else ""


def find_currency(unit: str, expected_currency: str) -> str | None:
    code = unicodedata.normalize("NFKC", unit).upper()
    if code not in CURRENCIES_BY_SYMBOL:
        return code if code == expected_currency or is_currency(code) else None
    currencies = CURRENCIES_BY_SYMBOL[code].split()
    return expected_currency if expected_currency in currencies else currencies[0]
