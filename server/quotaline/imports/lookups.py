"""The company's owners and customers, as the imports that refer to them need them."""

from uuid import UUID

from sqlalchemy import select

from quotaline.access.records import resolve_owner_id
from quotaline.core.search import join_search_text
from quotaline.customers.models import Customer, Lifecycle
from quotaline.imports.importer import ImportJob, Values
from quotaline.imports.references import Reference, ReferenceResolver, Resolution
from quotaline.imports.rows import Row
from quotaline.imports.text_fields import get_external_id
from quotaline.users.models import User


class OwnerLookup:
    def __init__(self, job: ImportJob) -> None:
        context = job.context
        self.job = job
        self.default_id = resolve_owner_id(context, job.options.owner_id)
        self.resolver = ReferenceResolver("owner", job.options)
        self.territory_id_by_owner_id: dict[UUID, UUID | None] = {}
        statement = select(User.id, User.display_name, User.email).where(
            User.company_id == context.company.id, User.active
        )
        for user_id, display_name, email in context.session.execute(statement):
            self.resolver.add_record(Reference(user_id, display_name), email)

    def resolve_owner(self, row: Row) -> Resolution | None:
        """Return None when the default applies. A blank cell takes it only if the caller chose one."""
        name, email = row.get_cell("owner"), row.get_cell("ownerEmail").lower()
        has_default = self.job.options.owner_id or not row.source.has_field("owner", "ownerEmail")
        return None if has_default and not (name or email) else self.resolver.resolve_value(name, email)

    def find_territory_id(self, owner_id: UUID) -> UUID | None:
        """Return the default territory that the caller chose, or else the owner's only territory."""
        if owner_id not in self.territory_id_by_owner_id:
            territory_ids = self.job.context.territory_tree.find_territory_ids(owner_id)
            self.territory_id_by_owner_id[owner_id] = territory_ids.pop() if len(territory_ids) == 1 else None
        return self.job.options.territory_id or self.territory_id_by_owner_id[owner_id]


class CustomerLookup:
    def __init__(self, job: ImportJob, owners: OwnerLookup) -> None:
        self.job = job
        self.owners = owners
        self.resolver = ReferenceResolver("customer", job.options)
        self.owner_id_by_id: dict[UUID, UUID] = {}
        statement = (
            select(Customer.id, Customer.name, Customer.external_id, Customer.owner_id, User.active)
            .join(User, User.id == Customer.owner_id)
            .where(Customer.company_id == job.context.company.id)
        )
        for customer_id, name, external_id, owner_id, is_active in job.context.session.execute(statement):
            self.resolver.add_record(Reference(customer_id, name), external_id)
            if is_active:
                self.owner_id_by_id[customer_id] = owner_id

    def resolve_customer(self, row: Row) -> Resolution:
        return self.resolver.resolve_value(
            row.get_cell("customer"), get_external_id(row, "customerExternalId")
        )

    def list_new_customers(self, rows: list[Values]) -> list[Reference]:
        return self.resolver.list_new_references({row["customer_id"] for row in rows})

    def save_new_customers(self, rows: list[Values]) -> None:
        """A new customer belongs to the owner of its first row, where rows have one."""
        owner_id_by_id = {row["customer_id"]: row.get("owner_id") for row in reversed(rows)}
        customers = []
        for customer_id, name in self.list_new_customers(rows):
            owner_id = owner_id_by_id[customer_id] or self.owners.default_id
            customers.append(
                {
                    "id": customer_id,
                    "name": name,
                    "owner_id": owner_id,
                    "territory_id": self.owners.find_territory_id(owner_id),
                    "search_text": join_search_text(name, "", ""),
                }
            )
        self.job.insert_rows(
            Customer, customers, lifecycle=Lifecycle.PROSPECT.value, industry="", phone="", address=""
        )
