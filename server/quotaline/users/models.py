from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import UniqueConstraint, Uuid, any_, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from quotaline.core.localization import Language
from quotaline.core.models import EditableRecord, Searchable
from quotaline.core.search import join_search_text
from quotaline.territories.models import Territory


class Role(StrEnum):
    REP = "rep"
    MANAGER = "manager"
    ADMIN = "admin"


class User(Searchable, EditableRecord):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "email"),
        UniqueConstraint("company_id", "oidc_issuer", "oidc_subject"),
    )

    display_name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # Of the mail and the messages that the server writes. The app reports it, and it is not synced.
    language: Mapped[Language] = mapped_column(server_default=Language.EN.value)
    oidc_issuer: Mapped[str | None]
    oidc_subject: Mapped[str | None]
    first_signed_in_at: Mapped[datetime | None]

    if TYPE_CHECKING:
        territory_ids: Mapped[list[UUID]]

    def build_search_text(self) -> str:
        return join_search_text(self.display_name, self.email)


User.territory_ids = column_property(
    func.array(
        select(Territory.id)
        .where(Territory.company_id == User.company_id, User.id == any_(Territory.member_ids))
        .order_by(Territory.id)
        .correlate_except(Territory)
        .scalar_subquery(),
        type_=ARRAY(Uuid),
    )
)
