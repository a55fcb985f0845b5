"""Add the reporting views

A migration that changes the type of a column which these views read must recreate them.
"""

from alembic import op

revision = "5c1e0a7b93d4"
down_revision = "b064fbcd9ae4"

# Every view is limited by this subquery, or reads only views that are.
COMPANY_ID = "(SELECT company_id FROM public.reporting_roles WHERE role_name = current_user)"

VIEWS = {
    "users": f"""
        SELECT id, display_name, email, role, active FROM public.users WHERE company_id = {COMPANY_ID}
    """,
    "territories": f"""
        SELECT id, name, parent_id, manager_id, member_ids
        FROM public.territories WHERE company_id = {COMPANY_ID}
    """,
    "territory_ancestry": """
        WITH RECURSIVE ancestry (territory_id, ancestor_id, ancestor_name, parent_id, distance) AS (
            SELECT id, id, name, parent_id, 0 FROM reporting.territories
            UNION ALL
            SELECT ancestry.territory_id, parent.id, parent.name, parent.parent_id, ancestry.distance + 1
            FROM ancestry JOIN reporting.territories parent ON parent.id = ancestry.parent_id
        )
        SELECT territory_id, ancestor_id, ancestor_name, distance FROM ancestry
    """,
    "territory_people": """
        SELECT DISTINCT ancestry.ancestor_id AS territory_id, person.user_id
        FROM reporting.territory_ancestry ancestry
        JOIN reporting.territories territory ON territory.id = ancestry.territory_id
        CROSS JOIN unnest(territory.member_ids || territory.manager_id) person (user_id)
        WHERE person.user_id IS NOT NULL
    """,
    "customers": f"""
        SELECT customer.id, customer.name, customer.lifecycle, customer.industry,
            customer.owner_id, owner.display_name AS owner_name,
            customer.territory_id, territory.name AS territory_name,
            customer.last_contact_at, customer.last_won_at, customer.created_at
        FROM public.customers customer
        JOIN public.users owner ON owner.id = customer.owner_id
        LEFT JOIN public.territories territory ON territory.id = customer.territory_id
        WHERE customer.company_id = {COMPANY_ID}
    """,
    "leads": f"""
        SELECT lead.id, lead.name, lead.company, lead.source, lead.status, lead.disqualify_reason,
            lead.routing_status, lead.owner_id, owner.display_name AS owner_name,
            lead.converted_customer_id, lead.converted_opportunity_id, lead.due_at, lead.created_at
        FROM public.leads lead
        JOIN public.users owner ON owner.id = lead.owner_id
        WHERE lead.company_id = {COMPANY_ID}
    """,
    "opportunities": f"""
        SELECT opportunity.id, opportunity.title, opportunity.amount, opportunity.currency,
            opportunity.probability, opportunity.amount * opportunity.probability / 100 AS weighted_amount,
            stage.name AS stage_name, stage.kind AS stage_kind, stage."order" AS stage_order,
            opportunity.owner_id, owner.display_name AS owner_name,
            opportunity.customer_id, opportunity.customer_name, customer.industry,
            customer.territory_id, territory.name AS territory_name,
            opportunity.expected_close, opportunity.lost_reason, opportunity.closed_at,
            (opportunity.closed_at AT TIME ZONE company.time_zone)::date AS closed_on, opportunity.created_at
        FROM public.opportunities opportunity
        JOIN public.companies company ON company.id = opportunity.company_id
        JOIN public.stages stage ON stage.id = opportunity.stage_id
        JOIN public.users owner ON owner.id = opportunity.owner_id
        JOIN public.customers customer ON customer.id = opportunity.customer_id
        LEFT JOIN public.territories territory ON territory.id = customer.territory_id
        WHERE opportunity.company_id = {COMPANY_ID}
    """,
    "activities": f"""
        SELECT activity.id, activity.type, activity.subject, activity.done, activity.outcome,
            activity.owner_id, owner.display_name AS owner_name,
            activity.customer_id, activity.customer_name, activity.lead_id, activity.opportunity_id,
            activity.due_at, activity.completed_at, activity.check_in_at, activity.check_out_at,
            activity.created_at
        FROM public.activities activity
        JOIN public.users owner ON owner.id = activity.owner_id
        WHERE activity.company_id = {COMPANY_ID}
    """,
    "target_progress": f"""
        WITH period_target AS (
            SELECT *, (period_start + CASE period_type
                WHEN 'month' THEN interval '1 month' WHEN 'quarter' THEN interval '3 months'
                ELSE interval '1 year' END)::date AS period_end
            FROM public.targets WHERE company_id = {COMPANY_ID}
        ), target_owner AS (
            SELECT id AS target_id, owner_user_id AS user_id
            FROM period_target WHERE owner_user_id IS NOT NULL
            UNION ALL
            SELECT target.id, person.user_id
            FROM period_target target JOIN reporting.territory_people person USING (territory_id)
            WHERE target.owner_user_id IS NULL
        ), monthly_win AS (
            SELECT owner_id, currency, date_trunc('month', closed_on::timestamp) AS month,
                sum(amount) AS amount
            FROM reporting.opportunities WHERE stage_kind = 'won' GROUP BY 1, 2, 3
        ), target_actual AS (
            SELECT target.id, sum(win.amount) AS amount
            FROM period_target target
            JOIN target_owner ON target_owner.target_id = target.id
            JOIN monthly_win win ON win.owner_id = target_owner.user_id AND win.currency = target.currency
                AND win.month >= target.period_start AND win.month < target.period_end
            GROUP BY target.id
        )
        SELECT target.id, target.parent_target_id, target.territory_id, territory.name AS territory_name,
            target.owner_user_id AS owner_id, owner.display_name AS owner_name,
            target.period_type, target.period_start, target.period_end, target.currency, target.amount,
            coalesce(actual.amount, 0) AS actual,
            round(100 * coalesce(actual.amount, 0) / nullif(target.amount, 0), 1) AS percent
        FROM period_target target
        JOIN public.territories territory ON territory.id = target.territory_id
        LEFT JOIN public.users owner ON owner.id = target.owner_user_id
        LEFT JOIN target_actual actual ON actual.id = target.id
    """,
    # The remaining views restate `access/visibility.py` for the managers and admins who open analytics.
    "viewers": """
        WITH managed AS (
            SELECT person.user_id, territory.id AS territory_id
            FROM reporting.territories territory
            CROSS JOIN unnest(territory.member_ids || territory.manager_id) person (user_id)
        )
        SELECT viewer.id AS viewer_id, viewer.role = 'admin' AS is_admin,
            ARRAY(
                SELECT ancestry.territory_id FROM managed
                JOIN reporting.territory_ancestry ancestry ON ancestry.ancestor_id = managed.territory_id
                WHERE managed.user_id = viewer.id
            ) AS territory_ids,
            viewer.id || ARRAY(
                SELECT person.user_id FROM managed
                JOIN reporting.territory_people person USING (territory_id)
                WHERE managed.user_id = viewer.id
            ) AS team_ids
        FROM reporting.users viewer WHERE viewer.active AND viewer.role <> 'rep'
    """,
    "customers_by_viewer": """
        SELECT viewer.viewer_id, customer.* FROM reporting.viewers viewer
        JOIN reporting.customers customer ON viewer.is_admin
            OR customer.owner_id = ANY (viewer.team_ids) OR customer.territory_id = ANY (viewer.territory_ids)
    """,
    "leads_by_viewer": """
        SELECT viewer.viewer_id, lead.* FROM reporting.viewers viewer
        JOIN reporting.leads lead ON viewer.is_admin OR lead.owner_id = ANY (viewer.team_ids)
    """,
    "opportunities_by_viewer": """
        SELECT viewer.viewer_id, opportunity.* FROM reporting.opportunities opportunity
        JOIN public.customers customer ON customer.id = opportunity.customer_id
        JOIN reporting.viewers viewer ON viewer.is_admin
            OR ARRAY[opportunity.owner_id, customer.owner_id] && viewer.team_ids
            OR customer.territory_id = ANY (viewer.territory_ids)
    """,
    "activities_by_viewer": """
        SELECT viewer.viewer_id, activity.* FROM reporting.activities activity
        LEFT JOIN public.customers customer ON customer.id = activity.customer_id
        LEFT JOIN public.leads lead ON lead.id = activity.lead_id
        LEFT JOIN public.opportunities opportunity ON opportunity.id = activity.opportunity_id
        JOIN reporting.viewers viewer ON viewer.is_admin
            OR ARRAY[activity.owner_id, customer.owner_id, lead.owner_id, opportunity.owner_id]
                && viewer.team_ids
            OR customer.territory_id = ANY (viewer.territory_ids)
    """,
    "target_progress_by_viewer": """
        SELECT viewer.viewer_id, target.* FROM reporting.viewers viewer
        JOIN reporting.target_progress target ON viewer.is_admin
            OR target.owner_id = viewer.viewer_id OR target.territory_id = ANY (viewer.territory_ids)
    """,
}


def upgrade() -> None:
    op.execute("CREATE SCHEMA reporting")
    for name, query in VIEWS.items():
        op.execute(f"CREATE VIEW reporting.{name} WITH (security_barrier) AS {query}")


def downgrade() -> None:
    op.execute("DROP SCHEMA reporting CASCADE")
