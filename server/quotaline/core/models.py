"""The declarative base and the columns that records share."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, Index, MetaData, Numeric, Text, Uuid, event, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from quotaline.core.clock import get_current_time

# In characters. A whole `search_text` can exceed the size limits of a cursor and of an index entry.
NAME_SORT_KEY_LENGTH = 200


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(19, 4),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Sync compares this value: whatever changes a record's JSON must change it.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)


class CompanyRecord(Record):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"), sort_order=-2)


class Versioned:
    """`version` counts user edits. Side effects change only `updated_at`."""

    version: Mapped[int] = mapped_column(default=1)
    updated_by_id: Mapped[UUID | None]


class EditableRecord(Versioned, CompanyRecord):
    __abstract__ = True


class Searchable:
    """Keeps `search_text` current on ORM writes. Bulk statements must set the column themselves."""

    search_text: Mapped[str] = mapped_column(deferred=True)

    def build_search_text(self) -> str:
        raise NotImplementedError


@event.listens_for(Searchable, "before_insert", propagate=True)
@event.listens_for(Searchable, "before_update", propagate=True)
def refresh_search_text(_mapper: object, _connection: object, record: Searchable) -> None:
    record.search_text = record.build_search_text()


def build_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def build_name_order_index(table_name: str) -> Index:
    """Index for `build_name_sort_key`."""
    sort_key = text(f'"left"(search_text COLLATE "C", {NAME_SORT_KEY_LENGTH})')
    return Index(f"ix_{table_name}_name_order", "company_id", sort_key, "id")


def build_newest_first_index(table_name: str, column_name: str = "company_id") -> Index:
    """Index for a list's default order."""
    return Index(f"ix_{table_name}_{column_name}_newest", column_name, "created_at", "id")


def build_working_set_indexes(
    table_name: str, *, has_open_flag: bool, visibility_columns: list[str]
) -> tuple[Index, Index]:
    """Covering indexes for the two halves of a working set: own records, and others' records."""
    order = [text("updated_at DESC"), text("id")]
    if has_open_flag:
        order.insert(0, text("is_open DESC"))
    return (
        Index(f"ix_{table_name}_own_working_set", "owner_id", *order, postgresql_include=["company_id"]),
        Index(
            f"ix_{table_name}_company_working_set",
            "company_id",
            *order,
            postgresql_include=["owner_id", *visibility_columns],
        ),
    )
