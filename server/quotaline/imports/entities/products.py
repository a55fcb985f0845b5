from collections.abc import Iterable, Iterator
from decimal import Decimal
from itertools import count
from typing import ClassVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import select

from quotaline.core.money import MAX_DECIMAL_PLACES
from quotaline.core.search import join_search_text, normalize_text
from quotaline.imports.importer import Importer, ImportJob, Values
from quotaline.imports.outcomes import DuplicateRowError, InvalidRowError
from quotaline.imports.rows import Row
from quotaline.imports.schemas import ImportField
from quotaline.imports.text_fields import NAME, NOTES
from quotaline.products.models import Product
from quotaline.products.schemas import ProductCode

PRODUCT_CODE: TypeAdapter[str] = TypeAdapter(ProductCode)
FLAG_BY_NAME = {
    **dict.fromkeys(["yes", "y", "true", "1", "x", "active", "si", "ja", "verdadero"], True),
    **dict.fromkeys(["no", "n", "false", "0", "inactive", "nein", "falso"], False),
}


def generate_codes(used_codes: Iterable[str]) -> Iterator[str]:
    used_keys = {code.upper() for code in used_codes}
    return (code for number in count(1) if (code := f"P-{number:04}") not in used_keys)


def build_product_values(
    product_id: UUID, code: str, name: str, unit_price: Decimal, currency: str, description: str = ""
) -> Values:
    return {
        "id": product_id,
        "code": code,
        "name": name,
        "unit_price": round(unit_price, MAX_DECIMAL_PLACES),
        "currency": currency,
        "description": description,
        "active": True,
        "search_text": join_search_text(name, code, description),
    }


class ProductImporter(Importer):
    """A duplicate has the same code or, in a row without a code, the same name."""

    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [("name",), ("unitPrice",)]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        statement = select(Product.code, Product.name).where(Product.company_id == job.context.company.id)
        products = job.context.session.execute(statement).all()
        self.code_keys = {code.upper() for code, _ in products}
        self.name_keys = {normalize_text(name) for _, name in products}
        self.new_codes = generate_codes([*self.code_keys, *job.source.iterate_cells("code")])

    def build_values(self, row: Row) -> Values:
        name = row.get_text("name", NAME)
        code = row.get_text("code", PRODUCT_CODE) if row.get_cell("code") else ""
        if code.upper() in self.code_keys or (not code and normalize_text(name) in self.name_keys):
            raise DuplicateRowError
        currency = row.get_currency("unitPrice", self.context.company.currency)
        unit_price = row.get_number("unitPrice")
        if unit_price is None:
            raise InvalidRowError("required", "unitPrice")
        description = row.get_text("description", NOTES)
        is_active = row.get_choice("active", FLAG_BY_NAME, True)
        code = code or next(self.new_codes)
        self.code_keys.add(code.upper())
        self.name_keys.add(normalize_text(name))
        return build_product_values(uuid4(), code, name, unit_price, currency, description) | {
            "active": is_active
        }

    def save_rows(self, rows: list[Values]) -> None:
        self.job.insert_rows(Product, rows)
