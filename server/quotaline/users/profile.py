"""The caller's own user."""

from sqlalchemy import update

from quotaline.access.context import Context
from quotaline.companies.schemas import CompanyRead
from quotaline.core.localization import Language
from quotaline.users.models import User
from quotaline.users.schemas import ProfileRead, UserRead


def build_profile(context: Context) -> ProfileRead:
    return ProfileRead(
        **dict(UserRead.model_validate(context.user)),
        company=CompanyRead.model_validate(context.company),
        language=context.user.language,
    )


def set_language(context: Context, language: Language) -> None:
    """The synced record has no language, so this neither changes `updated_at` nor signals the company."""
    context.session.execute(
        update(User).where(User.id == context.user.id).values(language=language, updated_at=User.updated_at)
    )
