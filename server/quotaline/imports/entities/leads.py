from collections import defaultdict
from typing import ClassVar
from uuid import uuid4

from sqlalchemy import or_, select

from quotaline.access.records import resolve_owner_id
from quotaline.access.visibility import build_read_filter
from quotaline.core.search import join_search_text
from quotaline.customers.duplicates import PHONE_SUFFIX_LENGTH, build_phone_key
from quotaline.imports.importer import Importer, ImportJob, Values
from quotaline.imports.outcomes import DuplicateRowError, InvalidRowError
from quotaline.imports.rows import Row, check_text
from quotaline.imports.schemas import ImportField
from quotaline.imports.text_fields import NAME, NOTES, SHORT_TEXT, get_email, get_person_name, get_phone
from quotaline.integrations.routing import is_routing_enabled, queue_routing_requests
from quotaline.leads.models import Lead, LeadSource, LeadStatus, RoutingStatus
from quotaline.notifications.models import Notification, NotificationKind


class LeadIndex:
    """A duplicate has the same email, or the same name with the same phone or company.

    Leads are compared by `search_text`, whose lines are the normalized name, company, email and digits.
    """

    def __init__(self, phone_region: str) -> None:
        self.phone_region = phone_region
        self.search_texts: set[str] = set()
        self.emails: set[str] = set()
        self.names_with_company: set[tuple[str, str]] = set()
        self.phones_by_name_and_suffix: defaultdict[tuple[str, str], list[str]] = defaultdict(list)

    def add_lead(self, search_text: str, phone: str) -> None:
        name, company, email, digits = search_text.split("\n")
        if email:
            self.emails.add(email)
        if company:
            self.names_with_company.add((name, company))
        if len(digits) >= PHONE_SUFFIX_LENGTH:
            self.phones_by_name_and_suffix[name, digits[-PHONE_SUFFIX_LENGTH:]].append(phone)
        # A lead with only a name matches its exact copy, so that a second import adds nothing.
        self.search_texts.add(search_text)

    def has_lead(self, search_text: str, phone: str) -> bool:
        name, company, email, digits = search_text.split("\n")
        if (
            search_text in self.search_texts
            or email in self.emails
            or (name, company) in self.names_with_company
        ):
            return True
        # Parsing a phone number is slow, so only numbers with the same name and last digits are parsed.
        return any(
            build_phone_key(other_phone, self.phone_region) == build_phone_key(phone, self.phone_region)
            for other_phone in self.phones_by_name_and_suffix.get((name, digits[-PHONE_SUFFIX_LENGTH:]), ())
        )


class LeadImporter(Importer):
    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [("name", "firstName", "lastName", "company")]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        context = job.context
        self.owner_id = resolve_owner_id(context, job.options.owner_id)
        self.index = LeadIndex(context.company.phone_region)
        # Routing may have moved the leads of the caller's earlier import out of their reach.
        was_imported_by_caller = (Lead.created_by_id == context.user.id) & (Lead.source == LeadSource.IMPORT)
        statement = select(Lead.search_text, Lead.phone).where(
            Lead.company_id == context.company.id,
            or_(build_read_filter(context, Lead), was_imported_by_caller),
        )
        for search_text, phone in context.session.execute(statement.execution_options(yield_per=5000)):
            self.index.add_lead(search_text, phone)

    def build_values(self, row: Row) -> Values:
        company = row.get_text("company", SHORT_TEXT)
        name = get_person_name(row) or company
        if not name:
            raise InvalidRowError("name_required", "name")
        phone, email = get_phone(row), get_email(row)
        values = {
            "id": uuid4(),
            "name": check_text("name", name, NAME),
            "company": company,
            "phone": phone,
            "email": email,
            "notes": row.get_text("notes", NOTES),
        }
        search_text = join_search_text(name, company, email, phone=phone)
        if self.index.has_lead(search_text, phone):
            raise DuplicateRowError
        self.index.add_lead(search_text, phone)
        return values | {"search_text": search_text}

    def save_rows(self, rows: list[Values]) -> None:
        session, user, company = self.context.session, self.context.user, self.context.company
        is_manually_assigned = self.owner_id != user.id
        is_routed = not is_manually_assigned and is_routing_enabled(session, company.id)
        self.job.insert_rows(
            Lead,
            rows,
            source=LeadSource.IMPORT.value,
            status=LeadStatus.NEW.value,
            owner_id=self.owner_id,
            created_by_id=user.id,
            routing_status=RoutingStatus.PENDING.value if is_routed else None,
        )
        if is_routed:
            queue_routing_requests(session, company.id, [row["id"] for row in rows])
        if is_manually_assigned:
            is_single_lead = len(rows) == 1
            session.add(
                Notification(
                    company_id=company.id,
                    user_id=self.owner_id,
                    kind=NotificationKind.REASSIGNMENT,
                    actor_id=user.id,
                    entity=Lead.__tablename__,
                    record_id=rows[0]["id"] if is_single_lead else None,
                    record_count=len(rows),
                    subject=rows[0]["name"] if is_single_lead else "",
                    excerpt="",
                )
            )
