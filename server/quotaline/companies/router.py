from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.companies import service
from quotaline.companies.schemas import CompanyOptions, CompanyRead, CompanyUpdate
from quotaline.core.localization import Language
from quotaline.core.routing import create_router

router = create_router("company", "/company")


@router.get("")
def get_company(context: ReadContext) -> CompanyRead:
    return CompanyRead.model_validate(context.company)


@router.patch("")
def update_company(context: WriteContext, body: CompanyUpdate) -> CompanyRead:
    """A new currency is the default for new records. Existing amounts keep theirs and are not converted."""
    return CompanyRead.model_validate(service.update_company(context, body))


@router.get("/options")
def get_company_options(_context: ReadContext, language: Language = Language.EN) -> CompanyOptions:
    return service.build_company_options(language)
