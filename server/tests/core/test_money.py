import json
from pathlib import Path

from babel.numbers import get_currency_precision, list_currencies

APP_TABLE_PATH = Path(__file__).parents[3] / "utils" / "minorUnitDigits.json"
DEFAULT_DIGITS = 2


def test_app_has_the_same_minor_unit_digits() -> None:
    digits_by_currency = {currency: get_currency_precision(currency) for currency in list_currencies()}

    assert json.loads(APP_TABLE_PATH.read_text("utf-8")) == {
        currency: digits for currency, digits in digits_by_currency.items() if digits != DEFAULT_DIGITS
    }
