from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.clock import get_current_time
from quotaline.core.models import Base


class Manifest(Base):
    """What one device has been sent. Losing a manifest costs only a reset, so the table is unlogged."""

    __tablename__ = "manifests"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Shared by the manifests that descend from one reset.
    chain_id: Mapped[UUID]
    # False for a page that had `hasMore`.
    is_final: Mapped[bool]
    entity_names: Mapped[list[str]]
    # For each entity name, packed entries: 16 bytes of id and 8 bytes of `updated_at`.
    entries: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
