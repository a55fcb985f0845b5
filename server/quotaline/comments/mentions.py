"""Only an active user who can read an activity can be mentioned on it."""

from collections.abc import Iterable
from uuid import UUID

from quotaline.access.context import Context, compute_scope
from quotaline.access.visibility import build_id_filter, select_visible
from quotaline.activities.models import Activity
from quotaline.core.errors import FieldError
from quotaline.events.audience import AccessKeys, intersects_scope
from quotaline.users.models import Role, User


def list_mentionable_users(
    context: Context, activity: Activity, user_ids: Iterable[UUID] | None = None
) -> list[User]:
    """`user_ids` limits the candidates; the default is the whole company."""
    keys = AccessKeys()
    keys.add_record(activity)
    keys.add_parents(context.session)
    statement = select_visible(context, User).where(User.active).order_by(User.search_text, User.id)
    if user_ids is not None:
        statement = statement.where(build_id_filter(User.id, user_ids))
    return [
        user
        for user in context.session.scalars(statement)
        if user.role is Role.ADMIN
        or intersects_scope(compute_scope(user, context.territory_tree), keys.owner_ids, keys.territory_ids)
    ]


def check_mentions(context: Context, activity: Activity, user_ids: set[UUID]) -> None:
    if not user_ids:
        return
    refused_ids = user_ids - {user.id for user in list_mentionable_users(context, activity, user_ids)}
    if refused_ids:
        detail = f"mentions {', '.join(sorted(map(str, refused_ids)))} cannot read activity {activity.id}"
        raise FieldError("mentions", "mention_not_allowed", detail)
