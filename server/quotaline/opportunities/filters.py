"""List filters as SQL. `utils/opportunityFilters.ts` in the app applies the same ones to its cache."""

from datetime import date, timedelta

from sqlalchemy import and_, false, or_

from quotaline.access.context import Context
from quotaline.access.visibility import Filter, build_id_filter, build_parent_filter
from quotaline.core.clock import get_current_date, get_start_of_day
from quotaline.core.pagination import build_field_filters
from quotaline.core.search import build_search_filter
from quotaline.customers.models import Customer
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.schemas import OpportunityListParams
from quotaline.stages.queries import get_open_stages, load_stages


def build_stale_filter(context: Context) -> Filter:
    """Match open opportunities with more calendar days since their last activity than their stage allows."""
    time_zone = context.company.time_zone
    today = get_current_date(time_zone)
    stage_filters = [
        and_(
            Opportunity.stage_id == stage.id,
            Opportunity.last_activity_at < get_start_of_day(today - timedelta(stage.stale_days), time_zone),
        )
        for stage in get_open_stages(load_stages(context.session, context.company.id))
    ]
    return or_(false(), *stage_filters)


def build_expected_close_filters(first_day: date | None, last_day: date | None) -> list[Filter]:
    filters = []
    if first_day:
        filters.append(Opportunity.expected_close >= first_day)
    if last_day:
        filters.append(Opportunity.expected_close <= last_day)
    return filters


def build_closed_at_filters(first_day: date | None, last_day: date | None, time_zone: str) -> list[Filter]:
    filters = []
    if first_day:
        filters.append(Opportunity.closed_at >= get_start_of_day(first_day, time_zone))
    if last_day:
        filters.append(Opportunity.closed_at < get_start_of_day(last_day + timedelta(1), time_zone))
    return filters


def build_close_date_filter(first_day: date | None, last_day: date | None, time_zone: str) -> Filter:
    return or_(
        and_(Opportunity.is_open, *build_expected_close_filters(first_day, last_day)),
        and_(*build_closed_at_filters(first_day, last_day, time_zone)),
    )


def build_opportunity_filters(context: Context, params: OpportunityListParams) -> list[Filter]:
    time_zone = context.company.time_zone
    filters = [
        *build_field_filters(Opportunity, params, "owner_id", "customer_id", "stage_id"),
        *build_expected_close_filters(params.expected_close_from, params.expected_close_to),
        *build_closed_at_filters(params.closed_from, params.closed_to, time_zone),
    ]
    if params.is_open is not None:
        # Not `is_open`: the partial covering indexes are defined by `closed_at`.
        filters.append(
            Opportunity.closed_at.is_(None) if params.is_open else Opportunity.closed_at.is_not(None)
        )
    if params.close_date_from or params.close_date_to:
        filters.append(build_close_date_filter(params.close_date_from, params.close_date_to, time_zone))
    if params.territory_id is not None:
        in_territory = build_id_filter(Customer.territory_id, params.territory_id)
        filters.append(build_parent_filter(Customer, Opportunity.customer_id, in_territory))
    if params.is_stale is not None:
        is_stale = build_stale_filter(context)
        filters.append(is_stale if params.is_stale else ~is_stale)
    if params.query:
        filters.append(build_search_filter(Opportunity, params.query))
    return filters
