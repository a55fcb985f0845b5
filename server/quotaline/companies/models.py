from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.models import Record, Versioned


class Company(Versioned, Record):
    __tablename__ = "companies"

    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]
    currency: Mapped[str]
    phone_region: Mapped[str]
    oidc_issuer: Mapped[str]
    oidc_client_id: Mapped[str]
    encrypted_oidc_client_secret: Mapped[str]
    # Accepts this issuer's email claim without `email_verified`.
    trusts_issuer_email: Mapped[bool] = mapped_column(default=False)
    # An edit gives a record a version above this. A restore raises it past every version that was lost.
    version_floor: Mapped[int] = mapped_column(server_default="0")
