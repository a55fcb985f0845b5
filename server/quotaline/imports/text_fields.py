"""Text fields that several entities share, under the limits of the API's own field types."""

import re
from functools import lru_cache

from pydantic import TypeAdapter

from quotaline.core.schemas import MediumText, Name, Notes, Phone, ShortText, check_email_syntax
from quotaline.imports.outcomes import InvalidRowError
from quotaline.imports.rows import Row, check_text
from quotaline.imports.schemas import ImportField

NAME: TypeAdapter[str] = TypeAdapter(Name)
SHORT_TEXT: TypeAdapter[str] = TypeAdapter(ShortText)
MEDIUM_TEXT: TypeAdapter[str] = TypeAdapter(MediumText)
NOTES: TypeAdapter[str] = TypeAdapter(Notes)
PHONE: TypeAdapter[str] = TypeAdapter(Phone)

MAX_EMAIL_LENGTH = 254
# Google Contacts joins several values in one cell with this.
VALUE_SEPARATOR = " ::: "
FIRST_ADDRESS = re.compile(
    r"(?:[^<@]*<|mailto:)?([^\s<>;,]+@[^\s<>;,]+)(?:>|\s*[;,]\s*\Z|[\s;,].*@.*)?", re.DOTALL
)
PLAIN_ADDRESS = re.compile(
    r"[\w+-]+(?:\.[\w+-]+)*@(?:[a-z0-9](?:-?[a-z0-9]){0,30}\.)+([a-z]+)", re.ASCII | re.IGNORECASE
)
# What a spreadsheet makes of a long number: 8.61380E+12.
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+e\+?|e\+)\d+", re.IGNORECASE)
# A tool that read a column of digits as floating point writes 2025550101.0.
WHOLE_FLOAT = re.compile(r"\A(\d+)\.0\Z")


def get_person_name(row: Row) -> str:
    if name := row.get_cell("name"):
        return name
    first_name, last_name = row.get_cell("firstName"), row.get_cell("lastName")
    # A full name beside one of its parts already holds that part.
    if last_name.startswith(f"{first_name} ") or first_name.endswith(f" {last_name}"):
        return max(first_name, last_name, key=len)
    return " ".join(filter(None, (first_name, row.get_cell("middleName"), last_name)))


def get_external_id(row: Row, field: ImportField = "externalId") -> str:
    external_id = row.get_value(field)
    # Different ids would collapse into one and count as duplicates.
    if ROUNDED_NUMBER.fullmatch(external_id):
        raise InvalidRowError("digits_lost", field, external_id)
    return check_text(field, WHOLE_FLOAT.sub(r"\1", external_id), SHORT_TEXT)


def get_phone(row: Row) -> str:
    phone = row.get_value("phone").partition(VALUE_SEPARATOR)[0]
    if ROUNDED_NUMBER.fullmatch(phone):
        raise InvalidRowError("digits_lost", "phone", phone)
    return check_text("phone", WHOLE_FLOAT.sub(r"\1", phone), PHONE)


@lru_cache(maxsize=4096)
def is_email_address(address: str) -> bool:
    try:
        check_email_syntax(address)
    except ValueError:
        return False
    return True


def get_email(row: Row) -> str:
    cell = row.get_value("email")
    if not cell:
        return ""
    match = FIRST_ADDRESS.fullmatch(cell[: 4 * MAX_EMAIL_LENGTH])
    address = match[1] if match else ""
    # Full validation is slow. In a plain address, only the top-level domain can fail it.
    plain_address = PLAIN_ADDRESS.fullmatch(address)
    checked_address = f"a@b.{plain_address[1]}" if plain_address else address
    if not 0 < len(address) <= MAX_EMAIL_LENGTH or not is_email_address(checked_address):
        raise InvalidRowError("invalid_email", "email", cell)
    return address
