from uuid import UUID

from sqlalchemy import Select, func, select

from quotaline.access.context import Context
from quotaline.access.records import add_record, check_version, lock_writable_record, save_edit
from quotaline.access.visibility import select_visible
from quotaline.core.errors import FieldError
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.products.models import Product
from quotaline.products.schemas import ProductCreate, ProductListParams, ProductRead, ProductUpdate

SORT_COLUMNS = {"name": build_name_sort_key(Product)}


def select_products(context: Context, params: ProductListParams) -> Select[Product]:
    statement = select_visible(context, Product).where(*build_field_filters(Product, params, "active"))
    if params.query:
        statement = statement.where(build_search_filter(Product, params.query))
    return statement


def list_products(context: Context, params: ProductListParams) -> Page[ProductRead]:
    statement = select_products(context, params)
    return fetch_page(context.session, Product, statement, params, ProductRead, SORT_COLUMNS)


def check_code_is_unused(context: Context, product_id: UUID, code: str) -> None:
    duplicates = select_visible(context, Product).where(
        func.lower(Product.code) == func.lower(code), Product.id != product_id
    )
    if context.session.scalar(select(duplicates.exists())):
        raise FieldError("code", "duplicate_product_code", f"another product has the code {code!r}")


def create_product(context: Context, body: ProductCreate) -> Product:
    context.require_manager("create a product")
    check_code_is_unused(context, body.id, body.code)
    product = Product(**body.get_values())
    product.currency = body.currency or context.company.currency
    return add_record(context, product, body.occurred_at)


def update_product(context: Context, product_id: UUID, body: ProductUpdate) -> Product:
    product = lock_writable_record(context, Product, product_id)
    check_version(product, body.version, ProductRead)
    if body.code:
        check_code_is_unused(context, product_id, body.code)
    save_edit(context, product, body.get_changes())
    return product


def delete_product(context: Context, product_id: UUID, version: int) -> None:
    """Line items are snapshots, so they outlive the product."""
    product = lock_writable_record(context, Product, product_id)
    check_version(product, version, ProductRead)
    context.session.delete(product)
