from quotaline.companies.fields import Currency, PhoneRegion, TimeZone
from quotaline.core.schemas import OMITTED, EditableRecordRead, Name, RecordUpdate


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
