from sqlalchemy import or_

from quotaline.access.context import Context
from quotaline.access.visibility import select_visible
from quotaline.core.search import normalize_text
from quotaline.customers.duplicates import MAX_MATCH_COUNT, build_match_keys, build_name_key
from quotaline.duplicates.schemas import LeadDuplicateParams
from quotaline.leads.models import Lead


def find_matching_leads(context: Context, params: LeadDuplicateParams) -> list[Lead]:
    keys = build_match_keys([params.name], [params.phone], context.company.phone_region)
    email_key = params.email.lower()
    company_key = build_name_key(params.company)

    def has_compatible_company(lead: Lead) -> bool:
        return not company_key or build_name_key(lead.company) in ("", company_key)

    def is_match(lead: Lead) -> bool:
        return (
            keys.has_phone(lead.phone)
            or (email_key != "" and lead.email.lower() == email_key)
            or (keys.has_name(lead.name) and has_compatible_company(lead))
        )

    candidate_filter = keys.build_candidate_filter(Lead)
    if email_key:
        email_line = f"\n{normalize_text(email_key)}\n"
        candidate_filter = or_(candidate_filter, Lead.search_text.contains(email_line, autoescape=True))
    statement = select_visible(context, Lead).where(candidate_filter).order_by(Lead.created_at, Lead.id)
    candidates = context.session.scalars(statement)
    return [lead for lead in candidates if lead.id != params.excluded_id and is_match(lead)][:MAX_MATCH_COUNT]
