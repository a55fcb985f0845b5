from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from quotaline.core.clock import get_current_time
from quotaline.core.models import Base
from quotaline.sync.entries import Entries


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
    # The packed entries of each entity name.
    entries: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary))
    # A recent pull repeats these two. It cannot build on a manifest in which they are null.
    truncated_entities: Mapped[list[str] | None]
    truncated_own_entities: Mapped[list[str] | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_entries(self) -> Entries:
        return dict(zip(self.entity_names, self.entries, strict=True))
