from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerSummaryRead
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import Stage, StageKind


def compute_customer_summary(context: Context, customer_id: UUID) -> CustomerSummaryRead:
    """Every opportunity of a readable customer is readable, so the sums need no further filter."""
    customer = get_readable_record(context, Customer, customer_id)
    groups = context.session.execute(
        select(Stage.kind, Opportunity.currency, func.count(), func.sum(Opportunity.amount))
        .join(Stage, Stage.id == Opportunity.stage_id)
        .where(Opportunity.customer_id == customer.id, Stage.kind != StageKind.LOST)
        .group_by(Stage.kind, Opportunity.currency)
    ).all()
    company_currency = context.company.currency
    amounts = {kind: amount for kind, currency, _, amount in groups if currency == company_currency}
    excluded_groups = [(currency, count) for _, currency, count, _ in groups if currency != company_currency]
    return CustomerSummaryRead(
        currency=company_currency,
        won_amount=amounts.get(StageKind.WON) or Decimal(0),
        open_amount=amounts.get(StageKind.OPEN) or Decimal(0),
        excluded_count=sum(count for _, count in excluded_groups),
        excluded_currencies=sorted({currency for currency, _ in excluded_groups}),
        last_contact_at=customer.last_contact_at,
    )
