"""Text search. `utils/search.ts` in the app applies the same normalization."""

import re
import unicodedata

from sqlalchemy import ColumnElement, Integer, Text, func, literal_column, or_

from quotaline.core.models import NAME_SORT_KEY_LENGTH, Searchable

TRIGRAM_LENGTH = 3
# The digits that stay the same whether a number is written with its country code or its trunk prefix.
SIGNIFICANT_DIGIT_COUNT = 9
COMBINING_MARKS = re.compile("[\u0300-\u036f]")
NON_DIGITS = re.compile("[^0-9]")
PHONE_QUERY = re.compile(r"[0-9+()./ -]*[0-9][0-9+()./ -]*")
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_FOLDS = str.maketrans(
    {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "ς": "σ"}
)


def normalize_text(value: str) -> str:
    unaccented = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", value))
    return " ".join(unaccented.lower().translate(LETTER_FOLDS).split())


def extract_digits(value: str) -> str:
    return NON_DIGITS.sub("", unicodedata.normalize("NFKD", value))


def join_search_text(*values: str | None, phone: str = "") -> str:
    """Join fields with a newline, which no normalized query holds, so no match spans two fields."""
    return "\n".join([*(normalize_text(value or "") for value in values), extract_digits(phone)])


def build_name_sort_key(model: type[Searchable]) -> ColumnElement[str]:
    """`search_text` begins with the normalized name. The C collation orders it as the app does."""
    length = literal_column(str(NAME_SORT_KEY_LENGTH), Integer)
    return func.left(model.search_text.collate("C"), length, type_=Text)


def build_term_filter(model: type[Searchable], term: str) -> ColumnElement[bool]:
    if len(term) < TRIGRAM_LENGTH:
        # With LIKE, the planner would read the whole trigram index and then the whole table.
        return func.strpos(model.search_text, term) > 0
    return model.search_text.contains(term, autoescape=True)


def build_search_filter(model: type[Searchable], query: str) -> ColumnElement[bool]:
    normalized_query = normalize_text(query)
    terms = {normalized_query}
    if PHONE_QUERY.fullmatch(normalized_query):
        digits = extract_digits(normalized_query)
        has_prefix = normalized_query.startswith(("+", "0"))
        terms.add(digits[-SIGNIFICANT_DIGIT_COUNT:] if has_prefix else digits)
    return or_(*(build_term_filter(model, term) for term in terms))
