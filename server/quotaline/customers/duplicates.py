"""Finds customers with the same name or phone. `utils/duplicates.ts` in the app checks its cache alike."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select

from quotaline.access.context import Context
from quotaline.access.visibility import build_read_filter
from quotaline.core.models import Searchable
from quotaline.core.phones import normalize_phone
from quotaline.core.schemas import Schema
from quotaline.core.search import extract_digits, normalize_text
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerRead

# Country, area and trunk prefixes vary with how a number is typed. Its last digits do not.
PHONE_SUFFIX_LENGTH = 6
MAX_MATCH_COUNT = 10


class CustomerMatches(Schema):
    matching_customers: list[CustomerRead]
    has_hidden_match: bool


def build_name_key(name: str) -> str:
    return " ".join(name.lower().split())


def build_phone_key(phone: str, region: str) -> str:
    """Return an empty key for a placeholder such as "0" or "n/a", which identifies nobody."""
    return normalize_phone(phone, region) if len(extract_digits(phone)) >= PHONE_SUFFIX_LENGTH else ""


@dataclass(frozen=True)
class MatchKeys:
    name_keys: set[str]
    phone_keys: set[str]
    phone_region: str

    def build_candidate_filter(self, model: type[Searchable]) -> ColumnElement[bool]:
        """Match a superset through the search index. `search_text` begins with the name."""
        search_text = model.search_text
        return or_(
            false(),
            *(search_text.startswith(f"{normalize_text(key)}\n", autoescape=True) for key in self.name_keys),
            *(search_text.contains(key[-PHONE_SUFFIX_LENGTH:]) for key in self.phone_keys),
        )

    def has_name(self, name: str) -> bool:
        return build_name_key(name) in self.name_keys

    def has_phone(self, phone: str) -> bool:
        return build_phone_key(phone, self.phone_region) in self.phone_keys


def build_match_keys(names: Iterable[str], phones: Iterable[str], phone_region: str) -> MatchKeys:
    name_keys = {build_name_key(name) for name in names}
    phone_keys = {build_phone_key(phone, phone_region) for phone in phones}
    return MatchKeys(name_keys - {""}, phone_keys - {""}, phone_region)


def find_matching_customers(
    context: Context, names: Iterable[str], phones: Iterable[str], excluded_id: UUID | None = None
) -> CustomerMatches:
    """Search the whole company. Of customers that the caller cannot read, only the existence is returned."""
    keys = build_match_keys(names, phones, context.company.phone_region)
    candidates = context.session.execute(
        select(Customer, build_read_filter(context, Customer))
        .where(Customer.company_id == context.company.id, keys.build_candidate_filter(Customer))
        .order_by(Customer.created_at, Customer.id)
    )
    readable_customers = []
    has_hidden_match = False
    for customer, is_readable in candidates:
        if customer.id == excluded_id or not (keys.has_name(customer.name) or keys.has_phone(customer.phone)):
            continue
        if is_readable:
            readable_customers.append(customer)
        else:
            has_hidden_match = True
    return CustomerMatches(
        matching_customers=[
            CustomerRead.model_validate(customer) for customer in readable_customers[:MAX_MATCH_COUNT]
        ],
        has_hidden_match=has_hidden_match,
    )
