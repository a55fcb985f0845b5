from uuid import UUID

from sqlalchemy import Select, exists, select

from quotaline.access.context import Context
from quotaline.access.records import add_record, check_version, lock_writable_record, save_edit
from quotaline.access.visibility import select_visible
from quotaline.auth.sessions import delete_user_sessions
from quotaline.core.errors import FieldError
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.core.search import build_name_sort_key, build_search_filter
from quotaline.territories.membership import load_territories, lock_organization, toggle_memberships
from quotaline.territories.models import Territory
from quotaline.territories.targets import realign_targets
from quotaline.users.invitations import queue_invitation
from quotaline.users.models import Role, User
from quotaline.users.schemas import UserCreate, UserListParams, UserRead, UserUpdate

SORT_COLUMNS = {"displayName": build_name_sort_key(User)}


def select_users(context: Context, params: UserListParams) -> Select[User]:
    statement = select_visible(context, User).where(*build_field_filters(User, params, "role", "active"))
    if params.territory_id is not None:
        statement = statement.where(User.territory_ids.contains([params.territory_id]))
    if params.has_signed_in is not None:
        statement = statement.where(User.first_signed_in_at.is_not(None) == params.has_signed_in)
    return statement.where(build_search_filter(User, params.query)) if params.query else statement


def list_users(context: Context, params: UserListParams) -> Page[UserRead]:
    return fetch_page(context.session, User, select_users(context, params), params, UserRead, SORT_COLUMNS)


def check_email(context: Context, user_id: UUID, email: str) -> None:
    statement = select_visible(context, User).where(User.email == email, User.id != user_id)
    if other_user := context.session.scalar(statement):
        code = "email_taken" if other_user.active else "email_taken_by_inactive_user"
        raise FieldError("email", code, f"email {email} belongs to user {other_user.id}")


def check_admin_remains(context: Context, user: User, body: UserUpdate) -> None:
    is_deactivated = body.active is False
    is_demoted = body.role in (Role.REP, Role.MANAGER)
    if not (user.active and user.role is Role.ADMIN and (is_deactivated or is_demoted)):
        return
    has_other_admin = exists().where(
        User.company_id == user.company_id, User.role == Role.ADMIN, User.active, User.id != user.id
    )
    if not context.session.scalar(select(has_other_admin)):
        field_name = "active" if is_deactivated else "role"
        raise FieldError(field_name, "last_admin", f"user {user.id} is the company's last active admin")


def set_territories(context: Context, user: User, territory_ids: list[UUID]) -> None:
    changed_ids = set(territory_ids).symmetric_difference(user.territory_ids)
    toggle_memberships(context, user, [user], load_territories(context, changed_ids))


def clear_managed_territories(context: Context, user: User) -> None:
    statement = select_visible(context, Territory).where(Territory.manager_id == user.id)
    for territory in context.session.scalars(statement).all():
        save_edit(context, territory, {"manager_id": None})


def create_user(context: Context, body: UserCreate) -> User:
    context.require_admin("invite a user")
    lock_organization(context)
    check_email(context, body.id, body.email)
    user = User(id=body.id, display_name=body.display_name, email=body.email, role=body.role)
    add_record(context, user, body.occurred_at)
    set_territories(context, user, body.territory_ids)
    context.session.flush()
    context.session.refresh(user)
    queue_invitation(context, user)
    return user


def update_user(context: Context, user_id: UUID, body: UserUpdate) -> User:
    lock_organization(context)
    user = lock_writable_record(context, User, user_id)
    check_version(user, body.version, UserRead)
    changes = body.get_changes()
    check_admin_remains(context, user, body)
    is_email_changed = changes.get("email", user.email) != user.email
    if is_email_changed:
        check_email(context, user.id, body.email)
    if "territory_ids" in changes:
        set_territories(context, user, changes.pop("territory_ids"))
    if body.role is Role.REP:
        clear_managed_territories(context, user)
    if body.active is False:
        delete_user_sessions(context.session, user.id)
    save_edit(context, user, changes)
    realign_targets(context)
    context.session.refresh(user)
    if is_email_changed and user.active and user.first_signed_in_at is None:
        queue_invitation(context, user)
    return user
