from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    lock_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.core.errors import FieldError
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_search_filter
from quotaline.customers.models import Customer
from quotaline.documents.models import Document
from quotaline.documents.schemas import DocumentCreate, DocumentListParams, DocumentRead, DocumentUpdate
from quotaline.opportunities.models import Opportunity


def list_documents(context: Context, params: DocumentListParams) -> Page[DocumentRead]:
    statement = select_visible(context, Document).where(
        *build_field_filters(Document, params, "customer_id", "opportunity_id")
    )
    if params.query:
        statement = statement.where(build_search_filter(Document, params.query))
    return fetch_page(context.session, Document, statement, params, DocumentRead)


def create_document(context: Context, body: DocumentCreate) -> Document:
    customer_id = body.customer_id
    if body.opportunity_id:
        customer_id = lock_readable_record(context, Opportunity, body.opportunity_id).customer_id
    if customer_id is None:
        raise FieldError("customerId", "required", "customerId or opportunityId is required")
    lock_readable_record(context, Customer, customer_id)
    document = Document(**body.get_values() | {"customer_id": customer_id}, created_by_id=context.user.id)
    return add_record(context, document, body.occurred_at)


def update_document(context: Context, document_id: UUID, body: DocumentUpdate) -> Document:
    document = lock_writable_record(context, Document, document_id)
    check_version(document, body.version, DocumentRead)
    save_edit(context, document, body.get_changes())
    return document


def delete_document(context: Context, document_id: UUID, version: int) -> None:
    document = lock_writable_record(context, Document, document_id)
    check_version(document, version, DocumentRead)
    context.session.delete(document)
