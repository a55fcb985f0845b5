from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.clock import get_current_time
from quotaline.core.models import CompanyRecord


class OutgoingMail(CompanyRecord):
    """A message that the SMTP server has not accepted yet."""

    __tablename__ = "outgoing_mail"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
