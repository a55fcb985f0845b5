from quotaline.access.context import Context
from quotaline.access.records import check_version, save_edit
from quotaline.companies.models import Company
from quotaline.companies.schemas import CompanyRead, CompanyUpdate


def update_company(context: Context, body: CompanyUpdate) -> Company:
    context.require_admin("change the company's settings")
    company = context.company
    context.session.refresh(company, with_for_update={"key_share": True})
    check_version(company, body.version, CompanyRead)
    save_edit(context, company, body.get_changes())
    return company
