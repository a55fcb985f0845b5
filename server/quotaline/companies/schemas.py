from quotaline.core.schemas import EditableRecordRead


class CompanyRead(EditableRecordRead):
    name: str
    slug: str
    time_zone: str
    currency: str
    phone_region: str
