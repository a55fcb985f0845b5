from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version
from quotaline.documents import service
from quotaline.documents.models import Document
from quotaline.documents.schemas import DocumentCreate, DocumentListParams, DocumentRead, DocumentUpdate

router = create_router("documents", "/documents")


@router.get("")
def list_documents(
    context: ReadContext, params: Annotated[DocumentListParams, Query()]
) -> Page[DocumentRead]:
    return service.list_documents(context, params)


@router.post("", status_code=201)
def create_document(context: WriteContext, body: DocumentCreate) -> DocumentRead:
    return DocumentRead.model_validate(service.create_document(context, body))


@router.get("/{id}")
def get_document(context: ReadContext, id: UUID) -> DocumentRead:
    return DocumentRead.model_validate(get_readable_record(context, Document, id))


@router.patch("/{id}")
def update_document(context: WriteContext, id: UUID, body: DocumentUpdate) -> DocumentRead:
    return DocumentRead.model_validate(service.update_document(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_document(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_document(context, id, version)
