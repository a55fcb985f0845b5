from enum import StrEnum
from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from quotaline.core.schemas import Name, RequestSchema, Schema

ImportField = Literal[
    "name",
    "firstName",
    "middleName",
    "lastName",
    "company",
    "title",
    "phone",
    "email",
    "notes",
    "role",
    "territory",
    "owner",
    "ownerEmail",
    "lifecycle",
    "industry",
    "address",
    "customer",
    "customerExternalId",
    "code",
    "unitPrice",
    "currency",
    "description",
    "active",
    "stage",
    "status",
    "amount",
    "product",
    "quantity",
    "lineItems",
    "probability",
    "closeDate",
    "expectedClose",
    "closedAt",
    "createdAt",
    "lostReason",
    "externalId",
]
RowErrorCode = Literal[
    "required",
    "name_required",
    "too_long",
    "extra_cells",
    "invalid_email",
    "digits_lost",
    "invalid_number",
    "out_of_range",
    "too_many_decimals",
    "invalid_currency",
    "currency_mismatch",
    "invalid_date",
    "date_in_future",
    "unknown_choice",
    "invalid_line_items",
    "invalid_territory",
]
ValueFormat = Literal["dayFirst", "monthFirst", "decimalPoint", "decimalComma"]
ReferenceKind = Literal["owner", "customer", "stage", "product"]
# `skip` leaves the value's rows out. `omit` imports them without the value.
BulkAction = Literal["skip", "create", "omit"]
# A null or empty field name leaves the column out.
ColumnMapping = dict[str, ImportField | Literal[""] | None]


class ImportEntity(StrEnum):
    LEADS = "leads"
    USERS = "users"
    CUSTOMERS = "customers"
    CONTACTS = "contacts"
    PRODUCTS = "products"
    OPPORTUNITIES = "opportunities"


class ValueResolution(RequestSchema):
    kind: ReferenceKind
    value: str = Field(description="The value in the file. Empty for blank cells.")
    action: Literal["map"] | BulkAction
    target: Name | None = Field(
        default=None, description="For `map`, a record's id or name. For `create`, a name other than `value`."
    )


class ImportOptions(RequestSchema):
    owner_id: UUID | None = Field(default=None, description="The owner of rows that name none.")
    territory_id: UUID | None = Field(default=None, description="The territory of customers that name none.")
    formats: dict[str, ValueFormat] = Field(default_factory=dict, description="Answers, by column header.")
    resolutions: list[ValueResolution] = Field(default_factory=list)
    bulk_actions: dict[ReferenceKind, BulkAction] = Field(
        default_factory=dict, description="Applies to unmatched values that `resolutions` does not name."
    )


class ImportRequest(RequestSchema):
    file: UploadFile
    mapping: Json[ColumnMapping] | None = Field(default=None, description="From column header to field name.")
    options: Json[ImportOptions] | None = None
    dry_run: bool = False


class ImportColumnRead(Schema):
    header: str
    field: ImportField | None
    sample: str


class RowErrorRead(Schema):
    row_number: int = Field(description="As a spreadsheet shows it.")
    code: RowErrorCode
    field: ImportField | None
    value: str


class FormatChoiceRead(Schema):
    format: ValueFormat
    value: str = Field(description="The sample in this format: an ISO date or a decimal string.")


class FormatQuestionRead(Schema):
    header: str
    row_number: int
    sample: str
    choices: list[FormatChoiceRead]
    answer: ValueFormat | None


class SuggestionRead(Schema):
    id: UUID
    name: str


class UnmatchedValueRead(Schema):
    value: str
    row_count: int
    suggestion: SuggestionRead | None
    is_resolved: bool


class UnmatchedGroupRead(Schema):
    kind: ReferenceKind
    actions: list[BulkAction]
    value_count: int
    unresolved_count: int
    values: list[UnmatchedValueRead] = Field(description="The most frequent, when there are many.")


class ImportLayoutRead(Schema):
    """Also part of the 422 response `no_usable_column`, so that the caller can offer a mapping."""

    columns: list[ImportColumnRead]
    fields: list[ImportField] = Field(description="What a column can be mapped to.")
    missing_fields: list[ImportField]


class ImportRead(ImportLayoutRead):
    """A dry run reports what the import would do. Lists of rows hold only the first ones."""

    row_count: int
    created_count: int
    duplicate_count: int
    error_count: int
    skipped_count: int
    undecided_count: int = Field(description="Rows that wait for a format or a resolution.")
    row_errors: list[RowErrorRead]
    duplicate_row_numbers: list[int]
    footer_row_number: int | None = Field(description="Where the ignored text below the table starts.")
    questions: list[FormatQuestionRead]
    unmatched: list[UnmatchedGroupRead]
    related_counts: dict[Literal["territories", "customers", "products"], int] = Field(
        description="Records that are created because imported rows refer to them."
    )
