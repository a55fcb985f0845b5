"""Reads open approvals and public notes from Frappe HR's REST API."""

import json
from datetime import UTC, date, datetime
from decimal import Decimal
from http import HTTPStatus
from typing import Annotated, ClassVar
from urllib.parse import quote

import httpx
from pydantic import AfterValidator, BaseModel, Field, ValidationError

from quotaline.core.clock import get_current_time
from quotaline.core.money import MAX_AMOUNT
from quotaline.integrations.administration.config import AdministrationConfig
from quotaline.integrations.administration.items import MAX_NOTICE_COUNT, build_item, is_recent
from quotaline.integrations.config import join_url
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request
from quotaline.integrations.models import PinnedItem, PinnedItemKind
from quotaline.integrations.text import clean_text, convert_html_to_text

PAGE_LENGTH = 200
MAX_ROW_COUNT = 5000
MAX_EMAIL_LENGTH = 254

# Frappe sends its site's local time without an offset. Only the order and the day matter here.
SiteTime = Annotated[datetime, AfterValidator(lambda value: value.replace(tzinfo=UTC))]


class FrappeDocument(BaseModel):
    """A subclass's fields are the `fields` of its request."""

    doctype: ClassVar[str]
    filters: ClassVar[list[tuple[str, str, str | int]]]

    name: str
    modified: SiteTime

    def build_url(self, site_url: str) -> str:
        return join_url(site_url, f"app/{self.doctype.lower().replace(' ', '-')}/{quote(self.name, safe='')}")

    def convert_to_item(self, site_url: str) -> PinnedItem | None:
        raise NotImplementedError


class Approval(FrappeDocument):
    employee_name: str | None = None

    def build_approval(self, kind: PinnedItemKind, approver: str, summary: str, site_url: str) -> PinnedItem:
        item = build_item(
            kind, self.employee_name or self.name, summary, self.build_url(site_url), self.modified
        )
        item.approver_email = clean_text(approver.lower(), MAX_EMAIL_LENGTH)
        return item


class LeaveApplication(Approval):
    doctype = "Leave Application"
    filters: ClassVar = [("docstatus", "=", 0), ("status", "=", "Open")]

    leave_approver: str | None = None
    leave_type: str | None = None
    from_date: date | None = None
    to_date: date | None = None

    def convert_to_item(self, site_url: str) -> PinnedItem | None:
        if not self.leave_approver:
            return None
        kind = PinnedItemKind.LEAVE_APPROVAL
        item = self.build_approval(kind, self.leave_approver, self.leave_type or "", site_url)
        item.start_date, item.end_date = self.from_date, self.to_date
        return item


class ExpenseClaim(Approval):
    doctype = "Expense Claim"
    filters: ClassVar = [("docstatus", "=", 0), ("status", "=", "Draft")]

    expense_approver: str | None = None
    total_claimed_amount: Decimal | None = Field(default=None, ge=-MAX_AMOUNT, le=MAX_AMOUNT)

    def convert_to_item(self, site_url: str) -> PinnedItem | None:
        if not self.expense_approver:
            return None
        item = self.build_approval(PinnedItemKind.EXPENSE_APPROVAL, self.expense_approver, "", site_url)
        item.amount = self.total_claimed_amount
        return item


class Note(FrappeDocument):
    doctype = "Note"
    filters: ClassVar = [("public", "=", 1)]

    title: str
    content: str | None = None
    expire_notification_on: SiteTime | None = None

    def is_current(self) -> bool:
        if self.expire_notification_on is None:
            return is_recent(self.modified)
        return self.expire_notification_on.date() >= get_current_time().date()

    def convert_to_item(self, site_url: str) -> PinnedItem | None:
        if not self.is_current():
            return None
        summary = convert_html_to_text(self.content or "")
        return build_item(PinnedItemKind.NOTICE, self.title, summary, self.build_url(site_url), self.modified)


class RowPage(BaseModel):
    data: list[dict[str, object]]


async def fetch_page(
    config: AdministrationConfig, document_type: type[FrappeDocument], offset: int
) -> list[FrappeDocument]:
    doctype = document_type.doctype
    request = httpx.Request(
        "GET",
        join_url(config.url, f"api/resource/{quote(doctype)}"),
        headers={
            "authorization": f"token {config.api_key}:{config.api_secret}",
            "accept": "application/json",
        },
        params={
            "fields": json.dumps(list(document_type.model_fields)),
            "filters": json.dumps(document_type.filters),
            "order_by": "creation desc",
            "limit_start": offset,
            "limit_page_length": PAGE_LENGTH,
        },
    )
    response = await send_request(request)
    response.require_success(
        {
            HTTPStatus.UNAUTHORIZED: "Frappe refused the API key or secret.",
            HTTPStatus.FORBIDDEN: f"The API key's user may not read {doctype}.",
            HTTPStatus.NOT_FOUND: f"This site has no {doctype}. Check that it runs Frappe HR.",
            HTTPStatus.EXPECTATION_FAILED: f"Frappe refused the query for {doctype}.",
        }
    )
    try:
        rows = RowPage.model_validate_json(response.body).data
        return [document_type.model_validate(row) for row in rows]
    except ValidationError:
        raise ConnectorError(f"{response.host} did not answer with a list of {doctype} records.") from None


async def fetch_items(config: AdministrationConfig, document_type: type[FrappeDocument]) -> list[PinnedItem]:
    # Keyed by name, because a row created between two pages repeats another.
    documents: dict[str, FrappeDocument] = {}
    for offset in range(0, MAX_ROW_COUNT, PAGE_LENGTH):
        page = await fetch_page(config, document_type, offset)
        documents |= {document.name: document for document in page}
        if len(page) < PAGE_LENGTH:
            return [item for document in documents.values() if (item := document.convert_to_item(config.url))]
    raise ConnectorError(f"Frappe has more than {MAX_ROW_COUNT} {document_type.doctype} records to read.")


async def fetch_frappe_items(config: AdministrationConfig) -> list[PinnedItem]:
    leave_approvals = await fetch_items(config, LeaveApplication)
    expense_approvals = await fetch_items(config, ExpenseClaim)
    notices = await fetch_items(config, Note)
    return [*leave_approvals, *expense_approvals, *notices[:MAX_NOTICE_COUNT]]
