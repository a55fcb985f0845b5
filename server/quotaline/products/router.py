from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.products import service
from quotaline.products.models import Product
from quotaline.products.schemas import ProductCreate, ProductListParams, ProductRead, ProductUpdate

router = create_router("products", "/products")


@router.get("")
def list_products(context: ReadContext, params: Annotated[ProductListParams, Query()]) -> Page[ProductRead]:
    return service.list_products(context, params)


@router.post("", status_code=201)
def create_product(context: WriteContext, body: ProductCreate) -> ProductRead:
    return ProductRead.model_validate(service.create_product(context, body))


@router.get("/{id}")
def get_product(context: ReadContext, id: UUID) -> ProductRead:
    return ProductRead.model_validate(get_readable_record(context, Product, id))


@router.patch("/{id}")
def update_product(context: WriteContext, id: UUID, body: ProductUpdate) -> ProductRead:
    return ProductRead.model_validate(service.update_product(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_product(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_product(context, id, version)
