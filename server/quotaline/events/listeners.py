"""Publishes one signal per company for each transaction that writes synced records through the ORM."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from quotaline.companies.models import Company
from quotaline.core.models import CompanyRecord
from quotaline.events.audience import AccessKeys
from quotaline.events.signals import Signal, publish_after_commit
from quotaline.notifications.models import Notification
from quotaline.products.models import Product
from quotaline.stages.models import Stage
from quotaline.sync.entities import MODEL_BY_ENTITY
from quotaline.territories.models import Territory
from quotaline.users.models import User

CHANGES_KEY = "changes_by_company_id"
SYNCED_MODELS = frozenset(MODEL_BY_ENTITY.values())


@dataclass
class CompanyChanges:
    keys: AccessKeys = field(default_factory=AccessKeys)
    notified_user_ids: set[UUID] = field(default_factory=set)
    is_company_wide: bool = False
    has_deletion: bool = False

    def add_record(self, record: CompanyRecord) -> None:
        if isinstance(record, User | Territory | Stage | Product):
            self.is_company_wide = True
        elif isinstance(record, Notification):
            self.notified_user_ids.add(record.user_id)
        else:
            self.keys.add_record(record)


def build_signal(session: Session, company_id: UUID, changes: CompanyChanges) -> Signal:
    if changes.is_company_wide:
        return Signal(company_id=company_id, is_company_wide=True)
    changes.keys.add_parents(session)
    return Signal(
        company_id=company_id,
        owner_ids=changes.keys.owner_ids,
        territory_ids=changes.keys.territory_ids,
        user_ids=changes.notified_user_ids,
        has_visibility_change=changes.has_deletion or changes.keys.has_changed_id,
    )


@event.listens_for(Session, "after_flush")
def collect_changes(session: Session, _flush_context: object) -> None:
    changes_by_company_id = session.info.setdefault(CHANGES_KEY, defaultdict(CompanyChanges))
    for record in (*session.new, *filter(session.is_modified, session.dirty), *session.deleted):
        if isinstance(record, Company):
            changes_by_company_id[record.id].is_company_wide = True
        elif type(record) in SYNCED_MODELS:
            changes_by_company_id[record.company_id].add_record(record)
    for record in session.deleted:
        if isinstance(record, CompanyRecord) and type(record) in SYNCED_MODELS:
            changes_by_company_id[record.company_id].has_deletion = True


@event.listens_for(Session, "before_commit")
def schedule_signals(session: Session) -> None:
    if session.in_nested_transaction():
        return
    # The commit's own flush would come after this listener.
    session.flush()
    for company_id, changes in session.info.pop(CHANGES_KEY, {}).items():
        publish_after_commit(session, build_signal(session, company_id, changes))


@event.listens_for(Session, "after_transaction_end")
def discard_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CHANGES_KEY, None)
