from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import lock_writable_record
from quotaline.core.errors import RuleError
from quotaline.core.localization import LocalizedText
from quotaline.core.settings import get_settings
from quotaline.mail.outbox import queue_mail
from quotaline.users.models import User

INVITATION_SUBJECT = LocalizedText(
    en="{inviter_name} invited you to {company_name} on Quotaline",
    es="{inviter_name} te ha invitado a {company_name} en Quotaline",
)
INVITATION_BODY = LocalizedText(
    en="""\
Hello {user_name},

{inviter_name} has added you to {company_name} on Quotaline, your team's sales app.

1. Install Quotaline on your phone. {inviter_name} ({inviter_email}) can tell you where to get it.
2. Tap "Sign in with company account". If the app asks for your company, enter: {company_slug}
3. Sign in as {user_email}.
""",
    es="""\
Hola, {user_name}:

{inviter_name} te ha añadido a {company_name} en Quotaline, la app de ventas de tu equipo.

1. Instala Quotaline en tu teléfono. {inviter_name} ({inviter_email}) puede decirte dónde conseguirla.
2. Toca «Entrar con la cuenta de empresa». Si la app pregunta por tu empresa, escribe: {company_slug}
3. Inicia sesión como {user_email}.
""",
)


def queue_invitation(context: Context, user: User) -> None:
    """Written in the inviter's language, because the invited user has not chosen one."""
    values = {
        "inviter_name": context.user.display_name,
        "inviter_email": context.user.email,
        "company_name": context.company.name,
        "company_slug": context.company.slug,
        "user_name": user.display_name,
        "user_email": user.email,
    }
    subject = INVITATION_SUBJECT.format(**values).get_text(context.user.language)
    body = INVITATION_BODY.format(**values).get_text(context.user.language)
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
