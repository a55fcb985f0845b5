"""Keyset pagination of lists."""

import base64
from collections.abc import Mapping
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from quotaline.core.errors import FieldError
from quotaline.core.models import Record
from quotaline.core.rows import get_schema_columns, validate_rows
from quotaline.core.schemas import RequestSchema, Schema, WithoutNul

DEFAULT_SORT = "-createdAt"

ItemT = TypeVar("ItemT", bound=Schema)

# A sort name maps to an expression that is never null.
SortColumns = Mapping[str, SQLColumnExpression[Any]]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ListParams(RequestSchema):
    query: Annotated[str, StringConstraints(max_length=200), WithoutNul] = ""
    sort: str = Field(default=DEFAULT_SORT, description="A field name; a leading `-` sorts descending.")
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=2000)


def build_field_filters(model: type[Record], params: Schema, *field_names: str) -> list[ColumnElement[bool]]:
    """Compare each named column with its parameter. A list parameter matches any of its values."""
    filters = []
    for field_name in field_names:
        value = getattr(params, field_name)
        column = getattr(model, field_name)
        if isinstance(value, list):
            filters.append(column.in_(value))
        elif value is not None:
            filters.append(column == value)
    return filters


def encode_cursor(sort_value: object, record_id: UUID) -> str:
    return base64.urlsafe_b64encode(to_json([sort_value, record_id])).decode()


def decode_cursor(cursor: str, sort_type: type) -> tuple[Any, UUID]:
    cursor_type: Any = tuple[sort_type, UUID]  # type: ignore[valid-type]
    position: tuple[Any, UUID] = TypeAdapter(cursor_type).validate_json(base64.urlsafe_b64decode(cursor))
    return position


def fetch_page(
    session: Session,
    model: type[Record],
    statement: Select[Any],
    params: ListParams,
    item_schema: type[ItemT],
    sort_columns: SortColumns | None = None,
) -> Page[ItemT]:
    """Run `statement`, which selects `model`, for the page that `params` names."""
    columns: SortColumns = {
        "createdAt": model.created_at,
        "updatedAt": model.updated_at,
        **(sort_columns or {}),
    }
    sort_name = params.sort.removeprefix("-")
    if sort_name not in columns:
        raise FieldError("sort", "invalid", f"sort must be one of {', '.join(columns)}")
    sort_value: Label[Any] = columns[sort_name].label("sort_value")
    is_descending = params.sort.startswith("-")
    order = [sort_value.desc(), model.id.desc()] if is_descending else [sort_value.asc(), model.id.asc()]
    item_columns = get_schema_columns(model, item_schema)
    page_statement: Select[*tuple[Any, ...]] = statement.with_only_columns(*item_columns, sort_value)
    page_statement = page_statement.order_by(*order).limit(params.limit + 1)

    try:
        if params.cursor is not None:
            last_value, last_id = decode_cursor(params.cursor, sort_value.type.python_type)
            position = tuple_(sort_value.element, model.id)
            last_position = tuple_(literal(last_value, sort_value.type), literal(last_id))
            page_statement = page_statement.where(
                position < last_position if is_descending else position > last_position
            )
        rows = session.execute(page_statement).all()
    except (ValueError, DataError) as error:
        raise FieldError("cursor", "invalid", "cursor is not a nextCursor of this list") from error

    page_rows = rows[: params.limit]
    has_more = len(rows) > params.limit
    return Page[item_schema](  # type: ignore[valid-type]
        items=validate_rows(item_schema, page_rows),
        next_cursor=encode_cursor(page_rows[-1].sort_value, page_rows[-1].id) if has_more else None,
    )
