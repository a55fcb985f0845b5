from functools import cache

import phonenumbers
from babel import Locale
from babel.numbers import get_territory_currencies

from quotaline.access.context import Context
from quotaline.access.records import check_version, save_edit
from quotaline.companies.models import Company
from quotaline.companies.schemas import CompanyOptions, CompanyRead, CompanyUpdate
from quotaline.core.localization import Language


def update_company(context: Context, body: CompanyUpdate) -> Company:
    context.require_admin("change the company's settings")
    company = context.company
    context.session.refresh(company, with_for_update={"key_share": True})
    check_version(company, body.version, CompanyRead)
    save_edit(context, company, body.get_changes())
    return company


@cache
def build_company_options(language: Language) -> CompanyOptions:
    """List every phone region, and the currencies that are legal tender in them."""
    locale = Locale(language.value)
    regions = phonenumbers.SUPPORTED_REGIONS
    currencies = {currency for region in regions for currency in get_territory_currencies(region)}
    return CompanyOptions(
        currencies={code: locale.currencies.get(code, code) for code in sorted(currencies)},
        phone_regions={code: locale.territories.get(code, code) for code in sorted(regions)},
    )
