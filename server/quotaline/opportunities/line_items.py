"""Line items are snapshots of the catalogue, so a later product change does not alter them."""

from decimal import Decimal
from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.visibility import build_id_filter, select_visible
from quotaline.core.errors import FieldError, NotFoundError
from quotaline.core.money import MAX_AMOUNT, check_minor_units, round_to_minor_units
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.schemas import LineItemInput, LineItemRead
from quotaline.products.models import Product


def get_line_items(opportunity: Opportunity) -> list[LineItemRead]:
    return [LineItemRead.model_validate(line_item) for line_item in opportunity.line_items]


def load_products(context: Context, product_ids: set[UUID]) -> dict[UUID, Product]:
    if not product_ids:
        return {}
    statement = select_visible(context, Product).where(build_id_filter(Product.id, product_ids))
    products = {product.id: product for product in context.session.scalars(statement)}
    if unknown_ids := product_ids - products.keys():
        raise NotFoundError(f"Product {min(unknown_ids)} does not exist")
    return products


def get_catalogue_defaults(product: Product, currency: str, field_path: str) -> tuple[str, Decimal | None]:
    """Return the name and the price for a new line. A price in another currency is no default."""
    if not product.active:
        raise FieldError(f"{field_path}.productId", "product_inactive", f"product {product.id} is inactive")
    return product.name, product.unit_price if product.currency == currency else None


def replace_line_items(context: Context, opportunity: Opportunity, inputs: list[LineItemInput]) -> None:
    """A product that the opportunity already has keeps its stored name and price as defaults."""
    stored_defaults = {item.product_id: (item.name, item.unit_price) for item in get_line_items(opportunity)}
    products = load_products(context, {item.product_id for item in inputs} - stored_defaults.keys())
    line_items = []
    for index, item in enumerate(inputs):
        field_path = f"lineItems.{index}"
        default_name, default_price = stored_defaults.get(item.product_id) or get_catalogue_defaults(
            products[item.product_id], opportunity.currency, field_path
        )
        unit_price = default_price if item.unit_price is None else item.unit_price
        if unit_price is None:
            detail = f"unitPrice is required: product {item.product_id} has no {opportunity.currency} price"
            raise FieldError(f"{field_path}.unitPrice", "required", detail)
        line_item = LineItemRead(
            product_id=item.product_id,
            name=item.name or default_name,
            quantity=f"{item.quantity.normalize():f}",
            unit_price=unit_price,
        )
        line_items.append(line_item.model_dump(mode="json"))
    opportunity.line_items = line_items


def compute_line_total(line_items: list[LineItemRead], currency: str) -> Decimal:
    """Each line is rounded before the sum, so the lines on screen add up to the amount."""
    subtotals = (
        round_to_minor_units(Decimal(item.quantity) * item.unit_price, currency) for item in line_items
    )
    return sum(subtotals, Decimal(0))


def derive_amount(opportunity: Opportunity) -> None:
    """Set the amount to the total of the line items, if there are any, and validate it."""
    if line_items := get_line_items(opportunity):
        opportunity.amount = compute_line_total(line_items, opportunity.currency)
        if opportunity.amount > MAX_AMOUNT:
            raise FieldError("lineItems", "too_large", f"the total of lineItems exceeds {MAX_AMOUNT}")
    check_minor_units(opportunity.amount, opportunity.currency)
