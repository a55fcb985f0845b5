from typing import Annotated

from pydantic import Field, StringConstraints

from quotaline.core.money import Currency, Money, MoneyInput
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Name,
    Notes,
    RecordCreate,
    RecordUpdate,
    WithoutNul,
)

ProductCode = Annotated[str, StringConstraints(min_length=1, max_length=60), WithoutNul]


class ProductRead(EditableRecordRead):
    code: str
    name: str
    unit_price: Money
    currency: str
    description: str
    active: bool


class ProductCreate(RecordCreate):
    code: ProductCode
    name: Name
    unit_price: MoneyInput
    currency: Currency | None = Field(default=None, description="Defaults to the company's currency.")
    description: Notes = ""
    active: bool = True


class ProductUpdate(RecordUpdate):
    code: ProductCode = OMITTED
    name: Name = OMITTED
    unit_price: MoneyInput = OMITTED
    currency: Currency = OMITTED
    description: Notes = OMITTED
    active: bool = OMITTED


class ProductListParams(ListParams):
    active: bool | None = None
