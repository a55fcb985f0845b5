"""Exact amounts and currencies."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.numbers import get_currency_precision, is_currency
from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema

from quotaline.core.errors import FieldError

MAX_AMOUNT = Decimal("999999999999.9999")
MAX_DECIMAL_PLACES = 4


def format_amount(amount: Decimal) -> str:
    """Format with two decimal places, or more where `amount` has them."""
    whole_part, _, fraction = f"{amount:f}".partition(".")
    return f"{whole_part}.{fraction.rstrip('0'):0<2}"


@cache
def check_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("currency must be an ISO 4217 code")
    return code


Money = Annotated[
    Decimal,
    PlainSerializer(format_amount, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal", "examples": ["1200.50"]}),
]
MoneyInput = Annotated[Money, Field(ge=0, le=MAX_AMOUNT, decimal_places=MAX_DECIMAL_PLACES)]
Currency = Annotated[str, Field(pattern="^[A-Z]{3}$"), AfterValidator(check_currency)]


def round_to_minor_units(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(10) ** -get_currency_precision(currency), ROUND_HALF_UP)


def check_minor_units(amount: Decimal | None, currency: str, field_name: str = "amount") -> None:
    if amount is not None and amount != round_to_minor_units(amount, currency):
        detail = f"{field_name} {amount} has more decimal places than {currency} allows"
        raise FieldError(field_name, "too_many_decimals", detail)
