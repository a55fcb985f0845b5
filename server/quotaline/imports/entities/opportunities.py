"""Imports opportunities in their current stage. It creates no stage change, feed entry or notification."""

from collections import Counter
from datetime import datetime
from decimal import Decimal
from functools import cached_property
from typing import ClassVar
from uuid import UUID, uuid4, uuid5

from pydantic_core import to_json
from sqlalchemy import DateTime, Uuid, case, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from quotaline.core.money import round_to_minor_units
from quotaline.core.search import join_search_text, normalize_text
from quotaline.customers.models import Customer, Lifecycle
from quotaline.imports.entities.line_items import ProductLookup, build_line_items
from quotaline.imports.files.numbers import parse_number
from quotaline.imports.files.sheets import NumericText
from quotaline.imports.importer import Importer, ImportJob, RelatedCounts, Values
from quotaline.imports.lookups import CustomerLookup, OwnerLookup
from quotaline.imports.outcomes import DuplicateRowError, InvalidRowError
from quotaline.imports.references import (
    Reference,
    ReferenceResolver,
    Resolution,
    check_resolutions,
    get_reference,
)
from quotaline.imports.rows import Row
from quotaline.imports.schemas import ImportField
from quotaline.imports.text_fields import MEDIUM_TEXT, SHORT_TEXT, get_external_id
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import Stage, StageKind
from quotaline.stages.queries import load_stages

MAX_TITLE_LENGTH = 120
ROW_KEY_FIELDS: tuple[ImportField, ...] = ("customer", "title", "stage", "product")
CLOSED_KIND_BY_NAME = {
    **dict.fromkeys(["won", "closed won", "ganada", "ganado"], StageKind.WON),
    **dict.fromkeys(["lost", "closed lost", "perdida", "perdido"], StageKind.LOST),
}


def get_amount(row: Row, stage: Stage, currency: str) -> Decimal | None:
    amount, cell = row.get_number("amount"), row.get_value("amount")
    if amount is None:
        if stage.kind is StageKind.WON and "amount" in stage.required_fields:
            raise InvalidRowError("required", "amount")
        return None
    rounded_amount = round_to_minor_units(amount, currency)
    # A formula's result has more decimals than its cell shows.
    if rounded_amount != amount and not isinstance(cell, NumericText):
        raise InvalidRowError("too_many_decimals", "amount", cell)
    return rounded_amount


def build_date_values(row: Row, stage: Stage) -> Values:
    """The `closeDate` column is the `expected_close` of an open opportunity, or else its `closed_at`."""
    expected_close, closed_at = row.get_day("expectedClose"), None
    if stage.kind is StageKind.OPEN:
        expected_close = expected_close or row.get_day("closeDate")
    else:
        closed_at = row.get_past_instant("closedAt") or row.get_past_instant("closeDate")
        if closed_at is None:
            raise InvalidRowError("required", "closeDate")
    last_changed_at = closed_at or row.source.now
    return {
        "created_at": min(row.get_past_instant("createdAt") or last_changed_at, last_changed_at),
        "expected_close": expected_close,
        "closed_at": closed_at,
        "stage_entered_at": last_changed_at,
        "last_activity_at": last_changed_at,
    }


def build_row_key(row: Row, values: Values) -> str:
    """Use parsed amounts and days, because a spreadsheet reformats them when it saves the file again."""
    closed_on = values["closed_at"] and values["closed_at"].astimezone(row.source.time_zone).date()
    texts = [normalize_text(row.get_cell(field)) for field in ROW_KEY_FIELDS]
    parsed_values = [values["amount"], values["currency"], values["expected_close"], closed_on]
    return "\n".join([*texts, get_external_id(row, "customerExternalId"), *map(str, parsed_values)])


class OpportunityImporter(Importer):
    """A duplicate has a known external id or, without one, is a row that an earlier import saved."""

    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [("customer", "customerExternalId")]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        session, company_id = job.context.session, job.context.company.id
        self.owners = OwnerLookup(job)
        self.customers = CustomerLookup(job, self.owners)
        self.products = ProductLookup(job)
        self.stages = ReferenceResolver("stage", job.options)
        self.resolvers = [self.owners.resolver, self.customers.resolver, self.stages, self.products.resolver]
        self.stage_by_id = {stage.id: stage for stage in load_stages(session, company_id)}
        reference_by_kind = {}
        for stage in self.stage_by_id.values():
            reference_by_kind[stage.kind] = Reference(stage.id, stage.name)
            self.stages.add_record(reference_by_kind[stage.kind])
        self.closed_stage_by_name = {
            name: reference_by_kind[kind] for name, kind in CLOSED_KIND_BY_NAME.items()
        }
        self.stages.reference_by_hint = self.closed_stage_by_name
        # An export names an opportunity without an external id by its own id.
        statement = select(Opportunity.id, Opportunity.external_id).where(
            Opportunity.company_id == company_id
        )
        self.external_ids = {external_id or str(id_) for id_, external_id in session.execute(statement)}
        self.row_counts_by_key: Counter[str] = Counter()

    @cached_property
    def probability_scale(self) -> int:
        """A spreadsheet stores 20% as 0.2, so a column with fractions and nothing above 1 is scaled."""
        cells = set(self.job.source.iterate_cells("probability"))
        numbers = {min(readings.values()) for cell in cells if (readings := parse_number(cell))}
        return 100 if numbers - {0, 1} and max(numbers) <= 1 else 1

    def get_probability(self, row: Row, stage: Stage) -> int:
        probability = row.get_number("probability", maximum=100)
        return (
            stage.default_probability if probability is None else round(probability * self.probability_scale)
        )

    def get_default_owner_id(self, customer: Reference) -> UUID:
        customer_owner_id = self.customers.owner_id_by_id.get(customer.id)
        return self.job.options.owner_id or customer_owner_id or self.owners.default_id

    def resolve_stage(self, row: Row) -> Resolution:
        """Some tools export a closed opportunity with its last open stage and a status of Won or Lost."""
        status = row.get_cell("status")
        closed_stage = self.closed_stage_by_name.get(normalize_text(status))
        return closed_stage or self.stages.resolve_value(row.get_cell("stage") or status)

    def derive_id(self, row: Row, values: Values) -> UUID:
        """The same row gets the same id in every import, whatever edits its opportunity has had since.

        Two opportunities can be equal in every column, so equal rows of one file are numbered.
        """
        row_key = build_row_key(row, values)
        self.row_counts_by_key[row_key] += 1
        return uuid5(self.context.company.id, f"{row_key}\n{self.row_counts_by_key[row_key]}")

    def build_values(self, row: Row) -> Values:
        external_id = get_external_id(row)
        if external_id in self.external_ids:
            raise DuplicateRowError
        owner = self.owners.resolve_owner(row)
        customer_resolution = self.customers.resolve_customer(row)
        stage_resolution = self.resolve_stage(row)
        products = self.products.resolve_products(row)
        check_resolutions([owner, customer_resolution, stage_resolution, *products])
        customer = get_reference(customer_resolution)
        stage = self.stage_by_id[get_reference(stage_resolution).id]

        product_names = [product.name for product in products[:1] if isinstance(product, Reference)]
        default_title = " – ".join([*product_names, customer.name])[:MAX_TITLE_LENGTH].strip()
        title = row.get_text("title", SHORT_TEXT) or default_title
        currency = row.get_currency("amount", self.context.company.currency)
        amount = get_amount(row, stage, currency)
        line_items = build_line_items(row, products, amount, currency)
        lost_reason = row.get_text("lostReason", MEDIUM_TEXT) if stage.kind is StageKind.LOST else ""
        values = {
            "customer_id": customer.id,
            "customer_name": customer.name,
            "title": title,
            "amount": amount,
            "currency": currency,
            "line_items": to_json(line_items).decode(),
            "stage_id": stage.id,
            "probability": self.get_probability(row, stage),
            "owner_id": get_reference(owner).id if owner else self.get_default_owner_id(customer),
            "lost_reason": lost_reason or None,
            "external_id": external_id or None,
            "search_text": join_search_text(title, customer.name),
            **build_date_values(row, stage),
        }
        opportunity_id = uuid4() if external_id else self.derive_id(row, values)
        if str(opportunity_id) in self.external_ids:
            raise DuplicateRowError
        self.external_ids.add(external_id or str(opportunity_id))
        self.products.record_prices(line_items, currency)
        return values | {"id": opportunity_id}

    def count_related_records(self, rows: list[Values]) -> RelatedCounts:
        return {
            "customers": len(self.customers.list_new_customers(rows)),
            "products": len(self.products.list_new_products()),
        }

    def save_rows(self, rows: list[Values]) -> None:
        self.customers.save_new_customers(rows)
        self.products.save_new_products()
        self.job.insert_rows(Opportunity, rows)
        self.record_wins([row for row in rows if self.stage_by_id[row["stage_id"]].kind is StageKind.WON])

    def record_wins(self, won_rows: list[Values]) -> None:
        """A past win activates a prospect. It does not reactivate an at-risk or churned customer."""
        last_win_by_customer_id: dict[UUID, datetime] = {
            row["customer_id"]: row["closed_at"] for row in sorted(won_rows, key=lambda row: row["closed_at"])
        }
        wins = select(
            func.unnest(literal(list(last_win_by_customer_id), ARRAY(Uuid))).label("customer_id"),
            func.unnest(literal(list(last_win_by_customer_id.values()), ARRAY(DateTime(True)))).label(
                "won_at"
            ),
        ).subquery()
        lifecycle = case(
            (Customer.lifecycle == Lifecycle.PROSPECT, Lifecycle.ACTIVE.value), else_=Customer.lifecycle
        )
        self.context.session.execute(
            update(Customer)
            .where(Customer.id == wins.c.customer_id)
            .values(last_won_at=func.greatest(Customer.last_won_at, wins.c.won_at), lifecycle=lifecycle),
            execution_options={"synchronize_session": False},
        )
