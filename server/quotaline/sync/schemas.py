from collections.abc import Iterable
from typing import get_args
from uuid import UUID

from quotaline.activities.schemas import ActivityRead
from quotaline.comments.schemas import CommentRead
from quotaline.companies.schemas import CompanyRead
from quotaline.contacts.schemas import ContactRead
from quotaline.core.schemas import Schema
from quotaline.customers.schemas import CustomerRead
from quotaline.documents.schemas import DocumentRead
from quotaline.leads.schemas import LeadRead
from quotaline.notifications.schemas import NotificationRead
from quotaline.opportunities.schemas import OpportunityRead, StageChangeRead
from quotaline.products.schemas import ProductRead
from quotaline.stages.schemas import StageRead
from quotaline.targets.schemas import TargetRead
from quotaline.territories.schemas import TerritoryRead
from quotaline.users.schemas import UserRead


class ChangedRecords(Schema):
    # Each record is validated as it is serialized, so a page's models are never all in memory.
    companies: Iterable[CompanyRead]
    users: Iterable[UserRead]
    territories: Iterable[TerritoryRead]
    stages: Iterable[StageRead]
    products: Iterable[ProductRead]
    targets: Iterable[TargetRead]
    customers: Iterable[CustomerRead]
    contacts: Iterable[ContactRead]
    documents: Iterable[DocumentRead]
    leads: Iterable[LeadRead]
    opportunities: Iterable[OpportunityRead]
    stage_changes: Iterable[StageChangeRead]
    activities: Iterable[ActivityRead]
    comments: Iterable[CommentRead]
    notifications: Iterable[NotificationRead]


SCHEMA_BY_ENTITY: dict[str | None, type[Schema]] = {
    field.alias: get_args(field.annotation)[0] for field in ChangedRecords.model_fields.values()
}


class SyncRead(Schema):
    cursor: str
    is_reset: bool
    has_more: bool
    changed_records: ChangedRecords
    removed_ids: dict[str, list[UUID]]
    truncated_entities: list[str]
    truncated_own_entities: list[str]
