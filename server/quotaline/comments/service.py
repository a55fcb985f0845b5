from uuid import UUID

from sqlalchemy import Select

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    get_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.activities.models import Activity
from quotaline.comments.mentions import check_mentions
from quotaline.comments.models import Comment
from quotaline.comments.notifications import notify_of_edited_comment, notify_of_new_comment
from quotaline.comments.schemas import CommentCreate, CommentListParams, CommentRead, CommentUpdate
from quotaline.core.pagination import Page, build_field_filters, fetch_page


def select_comments(context: Context, params: CommentListParams) -> Select[Comment]:
    statement = select_visible(context, Comment).where(
        *build_field_filters(Comment, params, "activity_id", "author_id")
    )
    if params.query:
        statement = statement.where(Comment.text.icontains(params.query, autoescape=True))
    return statement


def list_comments(context: Context, params: CommentListParams) -> Page[CommentRead]:
    return fetch_page(context.session, Comment, select_comments(context, params), params, CommentRead)


def create_comment(context: Context, body: CommentCreate) -> Comment:
    activity = get_readable_record(context, Activity, body.activity_id)
    check_mentions(context, activity, set(body.mentions))
    comment = add_record(context, Comment(**body.get_values(), author_id=context.user.id), body.occurred_at)
    notify_of_new_comment(context.session, activity, comment)
    return comment


def update_comment(context: Context, comment_id: UUID, body: CommentUpdate) -> Comment:
    comment = lock_writable_record(context, Comment, comment_id)
    check_version(comment, body.version, CommentRead)
    activity = context.session.get_one(Activity, comment.activity_id)
    changes = body.get_changes()
    # A user who lost access after being mentioned does not block an edit of the text.
    check_mentions(context, activity, set(changes.get("mentions", ())) - set(comment.mentions))
    save_edit(context, comment, changes)
    notify_of_edited_comment(context.session, activity, comment)
    return comment


def delete_comment(context: Context, comment_id: UUID, version: int) -> None:
    comment = lock_writable_record(context, Comment, comment_id)
    check_version(comment, version, CommentRead)
    context.session.delete(comment)
