"""Maps column headers to fields."""

import re
from collections import Counter
from collections.abc import Sequence
from functools import cache

from openpyxl.utils import get_column_letter

from quotaline.core.errors import FieldError
from quotaline.core.search import normalize_text
from quotaline.imports.files.synonyms import GENERIC_NAME_HEADERS, QUALIFIERS, SYNONYMS_BY_ENTITY
from quotaline.imports.schemas import ColumnMapping, ImportEntity, ImportField

MAX_HEADER_LENGTH = 120
WORD = re.compile(r"[^\W\d_]+")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
REMARK = re.compile(r"\(.*?\)|\[.*?\]")


def split_words(header: str) -> list[str]:
    return WORD.findall(REMARK.sub("", normalize_text(CAMEL_CASE_BOUNDARY.sub(" ", header))))


def build_keys(headers: str) -> set[str]:
    return {"".join(split_words(header)) for header in headers.split(",")} - {""}


GENERIC_NAME_KEYS = build_keys(GENERIC_NAME_HEADERS)


@cache
def build_field_index(entity: ImportEntity) -> dict[str, ImportField]:
    synonyms = SYNONYMS_BY_ENTITY[entity]
    name_field: ImportField = "name" if "name" in synonyms else "title"
    return dict.fromkeys(GENERIC_NAME_KEYS, name_field) | {
        key: field for field, headers in synonyms.items() for key in build_keys(f"{field},{headers}")
    }


def find_header_key(entity: ImportEntity, header: str) -> str | None:
    if len(header) > MAX_HEADER_LENGTH:
        return None
    words = split_words(header)
    keys = ("".join(words), "".join(word for word in words if word not in QUALIFIERS))
    return next((key for key in keys if key in build_field_index(entity)), None)


def detect_fields(entity: ImportEntity, headers: Sequence[str]) -> list[ImportField | None]:
    field_by_key = build_field_index(entity)
    keys = [find_header_key(entity, header) for header in headers]
    specific_fields = {field_by_key[key] for key in keys if key and key not in GENERIC_NAME_KEYS}

    generic_field: ImportField | None = field_by_key["name"]
    if generic_field in specific_fields:
        generic_field = None
    # "Nombre" beside "Apellidos" is a first name, and "Name" beside "Vorname" is a last name.
    elif "lastName" in specific_fields and "firstName" not in specific_fields:
        generic_field = "firstName"
    elif "firstName" in specific_fields and "lastName" not in specific_fields:
        generic_field = "lastName"
    return [generic_field if key in GENERIC_NAME_KEYS else field_by_key.get(key or "") for key in keys]


def make_headers_unique(headers: Sequence[str]) -> list[str]:
    """A mapping is keyed by header, so a blank or repeated header gets its column's letter."""
    shortened_headers = [" ".join(header.split())[:MAX_HEADER_LENGTH] for header in headers]
    counts = Counter(shortened_headers)
    return [
        header if header and counts[header] == 1 else f"{header} ({get_column_letter(number)})".lstrip()
        for number, header in enumerate(shortened_headers, start=1)
    ]


def apply_mapping(
    entity: ImportEntity,
    headers: list[str],
    detected_fields: list[ImportField | None],
    mapping: ColumnMapping,
) -> list[ImportField | None]:
    """A column that `mapping` leaves out keeps its detected field, unless `mapping` assigns that field."""
    field_by_header = {" ".join(header.split()): field or None for header, field in mapping.items()}
    for header, field in field_by_header.items():
        if header not in headers:
            raise FieldError("mapping", "invalid_mapping", f"mapping names {header!r}, which is no column")
        if field is not None and field not in SYNONYMS_BY_ENTITY[entity]:
            detail = (
                f"mapping names the field {field!r}; {entity} have {', '.join(SYNONYMS_BY_ENTITY[entity])}"
            )
            raise FieldError("mapping", "invalid_mapping", detail)
    assigned_fields = set(field_by_header.values())
    return [
        field_by_header.get(header, None if field in assigned_fields else field)
        for header, field in zip(headers, detected_fields, strict=True)
    ]
