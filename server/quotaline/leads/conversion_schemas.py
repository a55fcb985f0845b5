from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from quotaline.core.errors import ErrorRead
from quotaline.core.money import Currency, MoneyInput
from quotaline.core.schemas import Day, MediumText, Name, Phone, RecordUpdate, RequestSchema, ShortText
from quotaline.customers.schemas import CustomerRead


class ConversionCustomer(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: Name | None = Field(default=None, description="Defaults to the lead's company, or else its name.")
    phone: Phone | None = Field(default=None, description="Defaults to the lead's phone.")
    industry: ShortText = ""
    address: MediumText = ""
    territory_id: UUID | None = Field(default=None, description="Defaults to the owner's only territory.")


class ConversionOpportunity(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    title: Name
    amount: MoneyInput | None = None
    currency: Currency | None = Field(default=None, description="Defaults to the company's currency.")
    expected_close: Day | None = None
    stage_id: UUID | None = Field(default=None, description="Defaults to the first stage.")


class LeadConvert(RecordUpdate):
    link_customer_id: UUID | None = Field(default=None, description="Without it, a customer is created.")
    customer: ConversionCustomer | None = None
    contact_id: UUID | None = Field(
        default=None,
        description="The new contact's id. Without it, a person whom the customer has is not added again.",
    )
    opportunity: ConversionOpportunity | None = None
    allow_duplicate: bool = False

    @model_validator(mode="after")
    def check_single_customer(self) -> Self:
        if self.link_customer_id and self.customer:
            raise ValueError("linkCustomerId and customer are mutually exclusive")
        return self


class ConversionConflictRead(ErrorRead):
    """`duplicate_customer` sets the last two fields. `version_conflict` sets `currentRecord`."""

    matching_customers: list[CustomerRead] | None = None
    has_hidden_match: bool | None = None
