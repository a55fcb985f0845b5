from quotaline.auth.dependencies import ReadContext
from quotaline.companies.schemas import CompanyRead
from quotaline.core.routing import create_router
from quotaline.users.schemas import ProfileRead, UserRead

router = create_router("users")


@router.get("/me")
def get_profile(context: ReadContext) -> ProfileRead:
    user_fields = dict(UserRead.model_validate(context.user))
    return ProfileRead(**user_fields, company=CompanyRead.model_validate(context.company))
