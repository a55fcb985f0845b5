import phonenumbers

from quotaline.core.search import extract_digits


def normalize_phone(phone: str, region: str) -> str:
    """Return a key for comparison: E.164 where `phone` parses in `region`, otherwise its digits."""
    try:
        parsed_number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException:
        return extract_digits(phone)
    return phonenumbers.format_number(parsed_number, phonenumbers.PhoneNumberFormat.E164)
