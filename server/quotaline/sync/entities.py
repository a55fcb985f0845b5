"""The entities that a device caches, by their name in a sync response."""

from quotaline.activities.models import Activity
from quotaline.comments.models import Comment
from quotaline.companies.models import Company
from quotaline.contacts.models import Contact
from quotaline.core.models import Record
from quotaline.customers.models import Customer
from quotaline.documents.models import Document
from quotaline.leads.models import Lead
from quotaline.notifications.models import Notification
from quotaline.opportunities.models import Opportunity, StageChange
from quotaline.products.models import Product
from quotaline.stages.models import Stage
from quotaline.targets.models import Target
from quotaline.territories.models import Territory
from quotaline.users.models import User

MODEL_BY_ENTITY: dict[str, type[Record]] = {
    "companies": Company,
    "users": User,
    "territories": Territory,
    "stages": Stage,
    "products": Product,
    "targets": Target,
    "customers": Customer,
    "contacts": Contact,
    "documents": Document,
    "leads": Lead,
    "opportunities": Opportunity,
    "stageChanges": StageChange,
    "activities": Activity,
    "comments": Comment,
    "notifications": Notification,
}
