from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.clock import get_current_time
from quotaline.core.models import Base


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SignInAttempt(Base):
    """One pass through the provider: started by `/auth/authorize`, redeemed by `POST /auth/session`."""

    __tablename__ = "sign_in_attempts"
    __table_args__ = (Index("ix_sign_in_attempts_client_address", "client_address", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    client_address: Mapped[str]

    app_redirect_uri: Mapped[str]
    app_state: Mapped[str]
    app_code_challenge: Mapped[str]

    # Cleared by the provider's callback, so that it runs once.
    provider_state: Mapped[str | None] = mapped_column(unique=True)
    provider_nonce: Mapped[str]
    provider_code_verifier: Mapped[str]

    # Cleared when the app redeems the code.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    code_issued_at: Mapped[datetime | None]
    issuer: Mapped[str]
    subject: Mapped[str | None]
    verified_email: Mapped[str | None]
