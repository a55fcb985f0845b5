"""Stores each successful write under its `Idempotency-Key`, so that a retry changes nothing."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import ForeignKey, Text, bindparam, func, insert, select
from sqlalchemy.orm import Mapped, Session, mapped_column
from starlette.datastructures import UploadFile

from quotaline.core.clock import get_current_time
from quotaline.core.errors import FieldError
from quotaline.core.models import Base
from quotaline.core.query_plans import mark_key_lookup

IDEMPOTENCY_RETENTION = timedelta(days=90)


class StoredResponse(Base):
    __tablename__ = "stored_responses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


# These run on every write, so they are built once.
LOCK_KEY = mark_key_lookup(
    select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name", type_=Text), 0)))
)
SELECT_RESPONSE = mark_key_lookup(
    select(StoredResponse).where(
        StoredResponse.user_id == bindparam("user_id"), StoredResponse.key == bindparam("key")
    )
)
INSERT_RESPONSE = insert(StoredResponse)


@dataclass(frozen=True)
class IdempotentRequest:
    key: str
    request_hash: bytes


class RepeatedRequest(Exception):  # noqa: N818
    """Ends a request whose response is already stored."""

    def __init__(self, stored_response: StoredResponse) -> None:
        self.response = Response(
            stored_response.body, stored_response.status_code, media_type="application/json"
        )


async def hash_request(request: Request) -> bytes:
    digest = hashlib.sha256(f"{request.method} {request.url.path}?{request.url.query}\n".encode())
    if not request.headers.get("content-type", "").startswith("multipart/"):
        digest.update(await request.body())
        return digest.digest()
    # The boundary differs between retries, so the parts are hashed instead of the body.
    for name, part in (await request.form()).multi_items():
        digest.update(name.encode())
        if isinstance(part, UploadFile):
            digest.update(await part.read())
            await part.seek(0)
        else:
            digest.update(part.encode())
    return digest.digest()


def claim_idempotency_key(session: Session, user_id: UUID, request: IdempotentRequest) -> None:
    """Wait for any concurrent request with this key, and raise RepeatedRequest if one succeeded."""
    session.execute(LOCK_KEY, {"name": f"{user_id}{request.key}"})
    stored_response = session.scalar(SELECT_RESPONSE, {"user_id": user_id, "key": request.key})
    if stored_response is None:
        return
    if stored_response.request_hash != request.request_hash:
        detail = "Idempotency-Key was already used for a different request"
        raise FieldError("Idempotency-Key", "idempotency_key_reused", detail)
    raise RepeatedRequest(stored_response)


def store_response(session: Session, user_id: UUID, request: IdempotentRequest, response: Response) -> None:
    values = {
        "user_id": user_id,
        "key": request.key,
        "request_hash": request.request_hash,
        "status_code": response.status_code,
        "body": bytes(response.body),
    }
    session.connection().execute(INSERT_RESPONSE, values)
