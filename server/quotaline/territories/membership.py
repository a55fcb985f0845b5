"""Membership is stored in `Territory.member_ids` and shown on both the territory and the user."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.access.records import count_edit
from quotaline.access.visibility import build_id_filter, select_visible
from quotaline.core.errors import NotFoundError
from quotaline.core.models import EditableRecord
from quotaline.territories.models import Territory
from quotaline.users.models import User


def lock_organization(context: Context) -> None:
    """Serialize the company's user and territory writes, whose rules span several rows."""
    lock_key = func.hashtextextended(f"organization:{context.company.id}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def load_users(context: Context, user_ids: Collection[UUID]) -> list[User]:
    statement = select_visible(context, User).where(build_id_filter(User.id, user_ids))
    users = list(context.session.scalars(statement.execution_options(populate_existing=True)))
    check_all_found(User, users, user_ids)
    return users


def load_territories(context: Context, territory_ids: Collection[UUID]) -> list[Territory]:
    statement = select_visible(context, Territory).where(build_id_filter(Territory.id, territory_ids))
    territories = list(context.session.scalars(statement))
    check_all_found(Territory, territories, territory_ids)
    return territories


def check_all_found(
    model: type[EditableRecord], records: Collection[EditableRecord], record_ids: Collection[UUID]
) -> None:
    if missing_ids := set(record_ids) - {record.id for record in records}:
        raise NotFoundError(f"{model.__name__} {min(missing_ids)} does not exist")


def toggle_memberships(
    context: Context, edited_record: User | Territory, users: list[User], territories: list[Territory]
) -> None:
    """Add each user to each territory that lacks them, and remove them from each that has them.

    The other side of `edited_record` gets a new version as well. Both sides take their whole list
    in an update, so a form opened before this change would otherwise undo it without a conflict.
    """
    user_ids = {user.id for user in users}
    for territory in territories:
        territory.member_ids = sorted(user_ids.symmetric_difference(territory.member_ids))
    for record in [*users, *territories]:
        if record is not edited_record:
            count_edit(context, record)
