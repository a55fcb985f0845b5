from quotaline.core.money import Money
from quotaline.core.schemas import EditableRecordRead


class ProductRead(EditableRecordRead):
    code: str
    name: str
    unit_price: Money
    currency: str
    description: str
    active: bool
