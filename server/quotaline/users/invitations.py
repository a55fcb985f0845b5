from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import lock_writable_record
from quotaline.core.errors import RuleError
from quotaline.core.settings import get_settings
from quotaline.mail.outbox import queue_mail
from quotaline.users.models import User

INVITATION_SUBJECT = "{inviter_name} invited you to {company_name} on Quotaline"
INVITATION_BODY = """\
Hello {user_name},

{inviter_name} has added you to {company_name} on Quotaline, your team's sales app.

1. Install Quotaline on your phone. {inviter_name} ({inviter_email}) can tell you where to get it.
2. Tap "Sign in with company account". If the app asks for your company, enter: {company_slug}
3. Sign in as {user_email}.
"""


def queue_invitation(context: Context, user: User) -> None:
    values = {
        "inviter_name": context.user.display_name,
        "inviter_email": context.user.email,
        "company_name": context.company.name,
        "company_slug": context.company.slug,
        "user_name": user.display_name,
        "user_email": user.email,
    }
    subject, body = INVITATION_SUBJECT.format_map(values), INVITATION_BODY.format_map(values)
    queue_mail(context.session, context.company.id, user.email, subject, body)


def resend_invitation(context: Context, user_id: UUID) -> None:
    user = lock_writable_record(context, User, user_id)
    if not user.active:
        raise RuleError("user_inactive", f"user {user_id} is deactivated")
    if user.first_signed_in_at is not None:
        raise RuleError("user_already_signed_in", f"user {user_id} has already signed in")
    if not get_settings().smtp_url:
        raise RuleError("mail_not_configured", "SMTP_URL is not set")
    queue_invitation(context, user)
