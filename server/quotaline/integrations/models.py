from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText, LocalizedTextColumn
from quotaline.core.models import Base, CompanyRecord, EditableRecord


class IntegrationKind(StrEnum):
    WORKFLOW = "workflow"
    OFFICE = "office"
    ANALYTICS = "analytics"
    OA = "oa"


class Integration(EditableRecord):
    __tablename__ = "integrations"
    __table_args__ = (UniqueConstraint("company_id", "kind"),)

    kind: Mapped[IntegrationKind]
    enabled: Mapped[bool] = mapped_column(default=False)
    # Holds no secret. Both mappings use the camelCase names of the API.
    config: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    encrypted_secrets: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    last_status: Mapped[LocalizedText | None] = mapped_column(LocalizedTextColumn)
    last_check_ok: Mapped[bool | None]
    last_checked_at: Mapped[datetime | None]
    next_poll_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The IMAP cursor of the office suite's logging mailbox.
    imap_uid_validity: Mapped[int] = mapped_column(BigInteger, default=0)
    imap_last_uid: Mapped[int] = mapped_column(BigInteger, default=0)


class RoutingRequest(Base):
    """A lead that awaits an owner from the workflow engine."""

    __tablename__ = "routing_requests"
    __table_args__ = (
        Index(
            None,
            "company_id",
            "is_bulk",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), primary_key=True)
    company_id: Mapped[UUID]
    # Requests of an import wait behind those of single leads.
    is_bulk: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null once the last retry has started.
    next_attempt_at: Mapped[datetime | None]
    last_error: Mapped[LocalizedText | None] = mapped_column(LocalizedTextColumn)


class InboundToken(CompanyRecord):
    """Lets a website or the workflow engine create leads."""

    __tablename__ = "inbound_tokens"
    __table_args__ = (UniqueConstraint("company_id"),)

    token_hash: Mapped[bytes] = mapped_column(unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class ComposeRecord(CompanyRecord):
    """Ties the reference in an email's subject to its opportunity and its sender."""

    __tablename__ = "compose_records"

    reference: Mapped[str] = mapped_column(unique=True)
    opportunity_id: Mapped[UUID] = mapped_column(
        ForeignKey("opportunities.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class PinnedItemKind(StrEnum):
    LEAVE_APPROVAL = "leave_approval"
    EXPENSE_APPROVAL = "expense_approval"
    NOTICE = "notice"


class PinnedItem(CompanyRecord):
    """An approval or a notice, as of the last complete poll of the office-administration system."""

    __tablename__ = "pinned_items"
    __table_args__ = (Index(None, "company_id"),)

    kind: Mapped[PinnedItemKind]
    # A notice's headline, or the name of the employee who asks for an approval.
    title: Mapped[str]
    summary: Mapped[str]
    url: Mapped[str | None]
    # In lower case. Null for a notice, which everyone sees.
    approver_email: Mapped[str | None]
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    published_at: Mapped[datetime | None]


class ReportingRole(Base):
    """The company whose rows the `reporting` views show to a database role."""

    __tablename__ = "reporting_roles"

    role_name: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
