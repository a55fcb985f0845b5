"""Reads open approvals and public notes from Frappe HR's REST API."""

import json
from datetime import UTC, date, datetime
from decimal import Decimal
from http import HTTPStatus
from typing import Annotated, ClassVar, TypeVar
from urllib.parse import quote

import httpx
from babel.numbers import is_currency
from pydantic import AfterValidator, BaseModel, Field, ValidationError

from quotaline.core.clock import get_current_time
from quotaline.core.money import MAX_AMOUNT
from quotaline.integrations import messages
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
    doctype: ClassVar[str]
    filters: ClassVar[list[tuple[str, str, str | int]]]

    name: str
    modified: SiteTime

    @classmethod
    def get_requested_fields(cls) -> list[str]:
        return list(cls.model_fields)

    def build_url(self, site_url: str) -> str:
        return join_url(site_url, f"app/{self.doctype.lower().replace(' ', '-')}/{quote(self.name, safe='')}")


class FrappeCompany(FrappeDocument):
    doctype = "Company"
    filters: ClassVar = []

    default_currency: str | None = None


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
    company: str | None = None
    currency: str | None = None

    @classmethod
    def get_requested_fields(cls) -> list[str]:
        # Older releases have no `currency`, and refuse a query that names it.
        return ["*"]

    def convert_to_item(self, site_url: str, company_currencies: dict[str, str | None]) -> PinnedItem | None:
        if not self.expense_approver:
            return None
        item = self.build_approval(PinnedItemKind.EXPENSE_APPROVAL, self.expense_approver, "", site_url)
        item.amount = self.total_claimed_amount
        currency = self.currency or company_currencies.get(self.company or "")
        item.currency = currency if currency and is_currency(currency) else None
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


DocumentT = TypeVar("DocumentT", bound=FrappeDocument)


class RowPage(BaseModel):
    data: list[dict[str, object]]


async def fetch_page(
    config: AdministrationConfig, document_type: type[DocumentT], offset: int
) -> list[DocumentT]:
    doctype = document_type.doctype
    request = httpx.Request(
        "GET",
        join_url(config.url, f"api/resource/{quote(doctype)}"),
        headers={
            "authorization": f"token {config.api_key}:{config.api_secret}",
            "accept": "application/json",
        },
        params={
            "fields": json.dumps(document_type.get_requested_fields()),
            "filters": json.dumps(document_type.filters),
            "order_by": "creation desc",
            "limit_start": offset,
            "limit_page_length": PAGE_LENGTH,
        },
    )
    response = await send_request(request)
    response.require_success(
        {
            HTTPStatus.UNAUTHORIZED: messages.FRAPPE_KEY_REFUSED,
            HTTPStatus.FORBIDDEN: messages.DOCTYPE_FORBIDDEN.format(doctype=doctype),
            HTTPStatus.NOT_FOUND: messages.DOCTYPE_NOT_FOUND.format(doctype=doctype),
            HTTPStatus.EXPECTATION_FAILED: messages.FRAPPE_QUERY_REFUSED.format(doctype=doctype),
        }
    )
    try:
        rows = RowPage.model_validate_json(response.body).data
        return [document_type.model_validate(row) for row in rows]
    except ValidationError:
        raise ConnectorError(messages.NOT_FRAPPE.format(host=response.host, doctype=doctype)) from None


async def fetch_documents(config: AdministrationConfig, document_type: type[DocumentT]) -> list[DocumentT]:
    # Keyed by name, because a row created between two pages repeats another.
    documents: dict[str, DocumentT] = {}
    for offset in range(0, MAX_ROW_COUNT, PAGE_LENGTH):
        page = await fetch_page(config, document_type, offset)
        documents |= {document.name: document for document in page}
        if len(page) < PAGE_LENGTH:
            return list(documents.values())
    raise ConnectorError(
        messages.TOO_MANY_DOCUMENTS.format(count=MAX_ROW_COUNT, doctype=document_type.doctype)
    )


async def fetch_company_currencies(config: AdministrationConfig) -> dict[str, str | None]:
    """Approvals are pinned even when the API key's user may not read Company."""
    try:
        return {
            company.name: company.default_currency for company in await fetch_documents(config, FrappeCompany)
        }
    except ConnectorError:
        return {}


async def fetch_frappe_items(config: AdministrationConfig) -> list[PinnedItem]:
    applications = await fetch_documents(config, LeaveApplication)
    claims = await fetch_documents(config, ExpenseClaim)
    notes = await fetch_documents(config, Note)
    currencies = {} if all(claim.currency for claim in claims) else await fetch_company_currencies(config)
    approvals = [
        *(application.convert_to_item(config.url) for application in applications),
        *(claim.convert_to_item(config.url, currencies) for claim in claims),
    ]
    notices = [notice for note in notes if (notice := note.convert_to_item(config.url))]
    return [*filter(None, approvals), *notices[:MAX_NOTICE_COUNT]]
