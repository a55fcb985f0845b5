from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import select

from quotaline.contacts.models import Contact
from quotaline.core.search import join_search_text, normalize_text
from quotaline.imports.importer import Importer, ImportJob, RelatedCounts, Values
from quotaline.imports.lookups import CustomerLookup, OwnerLookup
from quotaline.imports.outcomes import DuplicateRowError
from quotaline.imports.references import get_reference
from quotaline.imports.rows import Row, check_text
from quotaline.imports.schemas import ImportField
from quotaline.imports.text_fields import NAME, SHORT_TEXT, get_email, get_person_name, get_phone


class ContactImporter(Importer):
    """A duplicate has the same customer and name, unless both sides have different email addresses."""

    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [
        ("name", "firstName", "lastName"),
        ("customer", "customerExternalId"),
    ]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        self.customers = CustomerLookup(job, OwnerLookup(job))
        self.resolvers = [self.customers.resolver]
        self.emails_by_person: dict[tuple[UUID, str], set[str]] = {}
        statement = select(Contact.customer_id, Contact.name, Contact.email).where(
            Contact.company_id == job.context.company.id
        )
        for customer_id, name, email in job.context.session.execute(statement):
            self.get_known_emails(customer_id, name).add(email.lower())

    def get_known_emails(self, customer_id: UUID, name: str) -> set[str]:
        return self.emails_by_person.setdefault((customer_id, normalize_text(name)), set())

    def build_values(self, row: Row) -> Values:
        name = check_text("name", get_person_name(row), NAME)
        title, phone, email = row.get_text("title", SHORT_TEXT), get_phone(row), get_email(row)
        customer = get_reference(self.customers.resolve_customer(row))
        known_emails = self.get_known_emails(customer.id, name)
        if known_emails and (not email or known_emails & {"", email.lower()}):
            raise DuplicateRowError
        known_emails.add(email.lower())
        return {
            "id": uuid4(),
            "customer_id": customer.id,
            "name": name,
            "title": title,
            "phone": phone,
            "email": email,
            "search_text": join_search_text(name, title, email, phone=phone),
        }

    def count_related_records(self, rows: list[Values]) -> RelatedCounts:
        return {"customers": len(self.customers.list_new_customers(rows))}

    def save_rows(self, rows: list[Values]) -> None:
        self.customers.save_new_customers(rows)
        self.job.insert_rows(Contact, rows)
