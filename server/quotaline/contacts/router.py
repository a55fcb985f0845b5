from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.contacts import service
from quotaline.contacts.models import Contact
from quotaline.contacts.schemas import ContactCreate, ContactListParams, ContactRead, ContactUpdate
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.core.schemas import Version

router = create_router("contacts", "/contacts")


@router.get("")
def list_contacts(context: ReadContext, params: Annotated[ContactListParams, Query()]) -> Page[ContactRead]:
    return service.list_contacts(context, params)


@router.post("", status_code=201)
def create_contact(context: WriteContext, body: ContactCreate) -> ContactRead:
    return ContactRead.model_validate(service.create_contact(context, body))


@router.get("/{id}")
def get_contact(context: ReadContext, id: UUID) -> ContactRead:
    return ContactRead.model_validate(get_readable_record(context, Contact, id))


@router.patch("/{id}")
def update_contact(context: WriteContext, id: UUID, body: ContactUpdate) -> ContactRead:
    return ContactRead.model_validate(service.update_contact(context, id, body))


@router.delete("/{id}", status_code=204)
def delete_contact(context: WriteContext, id: UUID, version: Version) -> None:
    service.delete_contact(context, id, version)
