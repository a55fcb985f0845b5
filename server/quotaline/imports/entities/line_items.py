"""An imported opportunity's products: one in a product column, or several as an export lists them."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from quotaline.core.money import MAX_DECIMAL_PLACES, round_to_minor_units
from quotaline.core.search import normalize_text
from quotaline.imports.entities.products import build_product_values, generate_codes
from quotaline.imports.importer import ImportJob
from quotaline.imports.outcomes import InvalidRowError
from quotaline.imports.references import Reference, ReferenceResolver, Resolution
from quotaline.imports.rows import Row
from quotaline.opportunities.line_item_text import LineItemText, parse_line_items
from quotaline.opportunities.line_items import compute_line_total
from quotaline.opportunities.schemas import MAX_QUANTITY, LineItemRead
from quotaline.products.models import Product

QUANTITY_DECIMAL_PLACES = 3


def get_listed_items(row: Row) -> list[LineItemText]:
    listed_items = parse_line_items(row.get_cell("lineItems"))
    if listed_items is None:
        raise InvalidRowError("invalid_line_items", "lineItems", row.get_cell("lineItems"))
    return listed_items


def derive_single_item(row: Row, name: str, amount: Decimal, currency: str) -> LineItemText:
    """The file's amount stands. A quantity that no unit price multiplies to that amount becomes 1."""
    quantity = round(row.get_number("quantity", MAX_QUANTITY) or Decimal(1), QUANTITY_DECIMAL_PLACES)
    unit_price = round(amount / quantity, MAX_DECIMAL_PLACES) if quantity else amount
    if round_to_minor_units(quantity * unit_price, currency) == amount:
        return LineItemText(quantity or Decimal(1), name, unit_price)
    return LineItemText(Decimal(1), name, amount)


def build_line_items(
    row: Row, resolutions: list[Resolution], amount: Decimal | None, currency: str
) -> list[LineItemRead]:
    """An amount is the total of its line items, so a row without an amount or a product gets none."""
    products = [resolution for resolution in resolutions if isinstance(resolution, Reference)]
    if amount is None or not products or len(products) < len(resolutions):
        return []
    items = get_listed_items(row) or [derive_single_item(row, products[0].name, amount, currency)]
    line_items = [
        LineItemRead(
            product_id=product.id,
            name=item.name,
            quantity=f"{item.quantity.normalize():f}",
            unit_price=item.unit_price,
        )
        for product, item in zip(products, items, strict=True)
    ]
    if compute_line_total(line_items, currency) != amount:
        raise InvalidRowError("invalid_line_items", "lineItems", row.get_cell("lineItems"))
    return line_items


class ProductLookup:
    def __init__(self, job: ImportJob) -> None:
        self.job = job
        self.resolver = ReferenceResolver("product", job.options)
        self.codes: list[str] = []
        self.first_price_by_id: dict[UUID, tuple[Decimal, str]] = {}
        statement = select(Product.id, Product.name, Product.code).where(
            Product.company_id == job.context.company.id
        )
        for product_id, name, code in job.context.session.execute(statement):
            self.resolver.add_record(Reference(product_id, name), normalize_text(code))
            self.codes.append(code)

    def resolve_products(self, row: Row) -> list[Resolution]:
        names = [item.name for item in get_listed_items(row)]
        if not names and row.source.has_field("product"):
            names = [row.get_cell("product")]
        return [self.resolver.resolve_value(name) for name in names]

    def record_prices(self, line_items: list[LineItemRead], currency: str) -> None:
        for item in line_items:
            self.first_price_by_id.setdefault(item.product_id, (item.unit_price, currency))

    def list_new_products(self) -> list[Reference]:
        return self.resolver.list_new_references(set(self.first_price_by_id))

    def save_new_products(self) -> None:
        """A new product takes the price of its first line item."""
        codes = generate_codes(self.codes)
        products = [
            build_product_values(product_id, next(codes), name, *self.first_price_by_id[product_id])
            for product_id, name in self.list_new_products()
        ]
        self.job.insert_rows(Product, products)
