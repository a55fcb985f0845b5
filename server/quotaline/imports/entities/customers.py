from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import select

from quotaline.core.search import join_search_text, normalize_text
from quotaline.customers.models import Customer, Lifecycle
from quotaline.imports.importer import Importer, ImportJob, RelatedCounts, Values
from quotaline.imports.lookups import OwnerLookup
from quotaline.imports.outcomes import DuplicateRowError
from quotaline.imports.references import get_reference
from quotaline.imports.rows import Row, check_text
from quotaline.imports.schemas import ImportField
from quotaline.imports.territories import TerritoryLookup
from quotaline.imports.text_fields import MEDIUM_TEXT, NAME, SHORT_TEXT, get_external_id, get_phone

LIFECYCLE_NAMES = {
    Lifecycle.PROSPECT: "prospect, subscriber, lead, marketing qualified lead, sales qualified lead, "
    "opportunity, prospecto, potencial",
    Lifecycle.ACTIVE: "active, customer, client, evangelist, activo, cliente",
    Lifecycle.AT_RISK: "at risk, en riesgo",
    Lifecycle.CHURNED: "churned, inactive, lost, former customer, perdido, inactivo",
}
LIFECYCLE_BY_NAME = {name: value for value, names in LIFECYCLE_NAMES.items() for name in names.split(", ")}


def get_address(row: Row) -> str:
    """Join the street, city and other columns, without those that a full address column repeats."""
    cells = list(dict.fromkeys(row.list_cells("address")))
    parts = [cell for cell in cells if not any(f", {cell}" in other_cell for other_cell in cells)]
    return check_text("address", ", ".join(parts), MEDIUM_TEXT)


class CustomerImporter(Importer):
    """A duplicate has the same external id, or the same name unless both sides have different ids."""

    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [("name",)]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        self.owners = OwnerLookup(job)
        self.territories = TerritoryLookup(job.context)
        self.resolvers = [self.owners.resolver]
        self.external_ids: set[str] = set()
        self.name_keys: set[str] = set()
        self.name_keys_without_id: set[str] = set()
        statement = select(Customer.id, Customer.name, Customer.external_id).where(
            Customer.company_id == job.context.company.id
        )
        for customer_id, name, external_id in job.context.session.execute(statement):
            # An export names a customer without an external id by its own id.
            self.external_ids.add(str(customer_id))
            self.add_keys(normalize_text(name), external_id)

    def add_keys(self, name_key: str, external_id: str | None) -> None:
        self.name_keys.add(name_key)
        if external_id:
            self.external_ids.add(external_id)
        else:
            self.name_keys_without_id.add(name_key)

    def build_values(self, row: Row) -> Values:
        name, external_id = row.get_text("name", NAME), get_external_id(row)
        name_key = normalize_text(name)
        competing_name_keys = self.name_keys_without_id if external_id else self.name_keys
        if external_id in self.external_ids or name_key in competing_name_keys:
            raise DuplicateRowError
        industry, address = row.get_text("industry", SHORT_TEXT), get_address(row)
        phone = get_phone(row)
        lifecycle = row.get_choice("lifecycle", LIFECYCLE_BY_NAME, Lifecycle.PROSPECT)
        owner = self.owners.resolve_owner(row)
        owner_id = get_reference(owner).id if owner else self.owners.default_id

        territory_id: UUID | None
        if territories := self.territories.resolve_territories(row, max_count=1):
            territory_id = territories[0].id
        elif row.source.has_field("territory"):
            territory_id = self.job.options.territory_id
        else:
            territory_id = self.owners.find_territory_id(owner_id)
        self.add_keys(name_key, external_id)
        return {
            "id": uuid4(),
            "name": name,
            "lifecycle": lifecycle.value,
            "owner_id": owner_id,
            "territory_id": territory_id,
            "industry": industry,
            "phone": phone,
            "address": address,
            "external_id": external_id or None,
            "search_text": join_search_text(name, industry, address, phone=phone),
        }

    def count_related_records(self, rows: list[Values]) -> RelatedCounts:
        return {"territories": len(self.territories.new_territories)}

    def save_rows(self, rows: list[Values]) -> None:
        self.territories.save_new_territories()
        self.job.insert_rows(Customer, rows)
