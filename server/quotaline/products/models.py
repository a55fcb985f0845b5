from decimal import Decimal

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import EditableRecord, Searchable
from quotaline.core.search import join_search_text


class Product(Searchable, EditableRecord):
    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("company_id", "code"),)

    code: Mapped[str]
    name: Mapped[str]
    unit_price: Mapped[Decimal]
    currency: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    active: Mapped[bool] = mapped_column(default=True)

    def build_search_text(self) -> str:
        return join_search_text(self.name, self.code, self.description)
