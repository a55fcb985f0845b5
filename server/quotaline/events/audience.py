"""The reverse of `access/visibility.py`: given records, which users can read them."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, inspect, null, select, union_all
from sqlalchemy.orm import Session

from quotaline.access.context import Scope
from quotaline.access.visibility import build_id_filter
from quotaline.activities.models import Activity
from quotaline.core.models import CompanyRecord
from quotaline.core.query_plans import mark_key_lookup
from quotaline.customers.models import Customer
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity


def select_parent_keys(model: type[Customer | Lead | Opportunity], parameter_name: str) -> Select[UUID, Any]:
    territory_id = Customer.territory_id if model is Customer else null()
    ids = bindparam(parameter_name, type_=ARRAY(Uuid))
    return select(model.owner_id, territory_id).where(model.id == any_(ids))


SELECT_PARENT_KEYS = mark_key_lookup(
    union_all(
        select_parent_keys(Customer, "customer_ids"),
        select_parent_keys(Lead, "lead_ids"),
        select_parent_keys(Opportunity, "opportunity_ids"),
    )
)


@dataclass
class AccessKeys:
    """The ids on a set of records that decide who reads them."""

    owner_ids: set[UUID] = field(default_factory=set)
    territory_ids: set[UUID] = field(default_factory=set)
    activity_ids: set[UUID] = field(default_factory=set)
    customer_ids: set[UUID] = field(default_factory=set)
    lead_ids: set[UUID] = field(default_factory=set)
    opportunity_ids: set[UUID] = field(default_factory=set)
    # True when one of these ids changed on an existing record.
    has_changed_id: bool = False

    def add_record(self, record: CompanyRecord) -> None:
        """Add the current values, and the previous values of a change that is being flushed."""
        ids_by_column_name = {
            "owner_id": self.owner_ids,
            "owner_user_id": self.owner_ids,
            "territory_id": self.territory_ids,
            "activity_id": self.activity_ids,
            "customer_id": self.customer_ids,
            "lead_id": self.lead_ids,
            "opportunity_id": self.opportunity_ids,
        }
        state = inspect(record)
        for column_name, ids in ids_by_column_name.items():
            if column_name in state.attrs:
                history = state.attrs[column_name].history
                ids.update(filter(None, history.sum()))
                self.has_changed_id |= state.persistent and history.has_changes()

    def add_parents(self, session: Session) -> None:
        """Add the owners and territories of the parent records, in at most two queries."""
        if self.activity_ids:
            statement = select(Activity).where(build_id_filter(Activity.id, self.activity_ids))
            for activity in session.scalars(statement):
                self.add_record(activity)
        parent_ids = {
            "customer_ids": list(self.customer_ids),
            "lead_ids": list(self.lead_ids),
            "opportunity_ids": list(self.opportunity_ids),
        }
        if any(parent_ids.values()):
            for owner_id, territory_id in session.execute(SELECT_PARENT_KEYS, parent_ids):
                self.owner_ids.add(owner_id)
                if territory_id:
                    self.territory_ids.add(territory_id)


def intersects_scope(scope: Scope, owner_ids: set[UUID], territory_ids: set[UUID]) -> bool:
    return not (scope.team_ids.isdisjoint(owner_ids) and scope.territory_ids.isdisjoint(territory_ids))
