from quotaline.companies.fields import Currency, PhoneRegion, TimeZone
from quotaline.core.schemas import OMITTED, EditableRecordRead, Name, RecordUpdate, Schema


class CompanyRead(EditableRecordRead):
    name: str
    slug: str
    time_zone: str
    currency: str
    phone_region: str


class CompanyUpdate(RecordUpdate):
    name: Name = OMITTED
    time_zone: TimeZone = OMITTED
    currency: Currency = OMITTED
    phone_region: PhoneRegion = OMITTED


class CompanyOptions(Schema):
    """Names by code. A phone's JavaScript engine has no such tables."""

    currencies: dict[str, str]
    phone_regions: dict[str, str]
