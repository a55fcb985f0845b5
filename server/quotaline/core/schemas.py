"""Base classes and field types of request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID, uuid4

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NOTES_LENGTH = 20_000
MAX_VERSION = 2**31 - 1
MIN_YEAR = 1900
MAX_YEAR = 2200

DateT = TypeVar("DateT", date, datetime)

# The default of an update field that may be left out but may not be null.
OMITTED: Any = None


class Schema(BaseModel):
    """A response body: camelCase JSON, built from keyword arguments or a model's attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class RequestSchema(Schema):
    """A request body. An unknown field is refused, because ignoring it would lose the caller's data."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, from_attributes=False)


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain a NUL character")
    return value


def check_email_syntax(value: str) -> str:
    if value:
        validate_email(value, check_deliverability=False)
    return value


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


WithoutNul = AfterValidator(reject_nul)

Name = Annotated[str, StringConstraints(min_length=1, max_length=120), WithoutNul]
ShortText = Annotated[str, StringConstraints(max_length=120), WithoutNul]
MediumText = Annotated[str, StringConstraints(max_length=500), WithoutNul]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), WithoutNul]
Phone = Annotated[str, StringConstraints(max_length=60), WithoutNul]
# An empty string means no address.
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(check_email_syntax)]
Day = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[
    AwareDatetime, AfterValidator(check_year), AfterValidator(lambda value: value.astimezone(UTC))
]
Percent = Annotated[int, Field(ge=0, le=100)]
Version = Annotated[int, Field(ge=0, le=MAX_VERSION)]


class RecordCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    occurred_at: Instant | None = Field(default=None, description="When the user acted. Defaults to now.")

    def get_values(self) -> dict[str, Any]:
        """Return the fields that map to columns."""
        return self.model_dump(by_alias=False, exclude={"occurred_at"})


class RecordUpdate(RequestSchema):
    version: Version
    occurred_at: Instant | None = Field(default=None, description="When the user acted. Defaults to now.")

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request names."""
        return self.model_dump(by_alias=False, exclude_unset=True, exclude={"version", "occurred_at"})


class RecordRead(Schema):
    id: UUID
    created_at: datetime
    updated_at: datetime


class EditableRecordRead(RecordRead):
    version: int
    updated_by_id: UUID | None
