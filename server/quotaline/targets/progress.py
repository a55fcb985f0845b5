from uuid import UUID

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.access.visibility import select_visible
from quotaline.targets.figures import compute_figures, load_owner_subtotals
from quotaline.targets.hierarchy import get_owner_ids, get_period
from quotaline.targets.models import Target
from quotaline.targets.schemas import TargetFigures, TargetProgress


def compute_target_progress(context: Context, target_id: UUID) -> TargetProgress:
    parent = get_readable_record(context, Target, target_id)
    child_statement = select_visible(context, Target).where(Target.parent_target_id == parent.id)
    children = context.session.scalars(child_statement.order_by(Target.created_at, Target.id)).all()
    owner_ids = {
        target.id: get_owner_ids(context.territory_tree, target.territory_id, target.owner_user_id)
        for target in (parent, *children)
    }
    all_owner_ids = set[UUID]().union(*owner_ids.values())
    period = get_period(parent)
    subtotals = load_owner_subtotals(context.session, context.company, period, all_owner_ids)

    def compute_target_figures(target: Target) -> TargetFigures:
        rows = [row for owner_id in owner_ids[target.id] for row in subtotals[owner_id]]
        return TargetFigures(
            **vars(compute_figures(context.company, period, rows, target.amount, target.currency)),
            target_id=target.id,
            territory_id=target.territory_id,
            owner_user_id=target.owner_user_id,
        )

    child_figures = [compute_target_figures(child) for child in children]
    return TargetProgress(**vars(compute_target_figures(parent)), children=child_figures)
