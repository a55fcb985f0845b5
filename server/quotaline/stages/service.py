from uuid import UUID

from sqlalchemy import exists, select, update

from quotaline.access.context import Context
from quotaline.access.records import (
    add_record,
    check_version,
    get_readable_record,
    lock_writable_record,
    save_edit,
)
from quotaline.access.visibility import select_visible
from quotaline.companies.models import Company
from quotaline.core.errors import FieldError, RuleError
from quotaline.core.pagination import ListParams, Page, fetch_page
from quotaline.core.search import normalize_text
from quotaline.events.signals import signal_company
from quotaline.opportunities.models import Opportunity
from quotaline.reassignments.ownership import edit_records
from quotaline.stages.models import Stage, StageKind
from quotaline.stages.queries import get_open_stages, load_stages
from quotaline.stages.schemas import MAX_OPEN_STAGE_COUNT, StageCreate, StageRead, StageUpdate


def list_stages(context: Context, params: ListParams) -> Page[StageRead]:
    statement = select_visible(context, Stage).where(Stage.name.icontains(params.query, autoescape=True))
    return fetch_page(context.session, Stage, statement, params, StageRead, {"order": Stage.order})


def lock_stages(context: Context) -> list[Stage]:
    """Serialize stage edits on the company's row, because their rules span all of its stages."""
    context.session.execute(
        select(Company.id).where(Company.id == context.company.id).with_for_update(key_share=True)
    )
    return load_stages(context.session, context.company.id)


def renumber_stages(stages: list[Stage]) -> None:
    for index, stage in enumerate(stages):
        stage.order = index


def insert_open_stage(stage: Stage, other_stages: list[Stage], index: int) -> None:
    """An `index` past the last open stage is clamped, so that won and lost stay last."""
    index = min(index, len(get_open_stages(other_stages)))
    renumber_stages([*other_stages[:index], stage, *other_stages[index:]])


def check_name_is_unused(other_stages: list[Stage], name: str) -> None:
    if any(normalize_text(stage.name) == normalize_text(name) for stage in other_stages):
        raise FieldError("name", "duplicate_stage_name", f"another stage has the name {name!r}")


def create_stage(context: Context, body: StageCreate) -> Stage:
    context.require_admin("create a stage")
    other_stages = [stage for stage in lock_stages(context) if stage.id != body.id]
    if body.kind is not StageKind.OPEN:
        raise FieldError("kind", "closed_stage_fixed", f"the company already has a {body.kind} stage")
    if len(get_open_stages(other_stages)) >= MAX_OPEN_STAGE_COUNT:
        raise RuleError("too_many_stages", f"a company has at most {MAX_OPEN_STAGE_COUNT} open stages")
    check_name_is_unused(other_stages, body.name)
    stage = Stage(**body.get_values())
    insert_open_stage(stage, other_stages, len(other_stages) if body.order is None else body.order)
    return add_record(context, stage)


def lock_stage(context: Context, stage_id: UUID, version: int) -> tuple[Stage, list[Stage]]:
    """Return the stage and the company's other stages."""
    stages = lock_stages(context) if context.is_admin else []
    stage = lock_writable_record(context, Stage, stage_id)
    check_version(stage, version, StageRead)
    return stage, [other_stage for other_stage in stages if other_stage is not stage]


def update_stage(context: Context, stage_id: UUID, body: StageUpdate) -> Stage:
    stage, other_stages = lock_stage(context, stage_id, body.version)
    changes = body.get_changes()
    if "name" in changes:
        check_name_is_unused(other_stages, body.name)
    if changes.pop("order", stage.order) != stage.order:
        if stage.kind is not StageKind.OPEN:
            raise FieldError("order", "closed_stage_fixed", f"the {stage.kind} stage cannot be reordered")
        insert_open_stage(stage, other_stages, body.order)
    save_edit(context, stage, changes)
    return stage


def move_opportunities(context: Context, source: Stage, destination: Stage) -> None:
    """Merge `source` into `destination`: time in stage carries over, and the feed shows no move."""
    if destination is source or destination.kind is not StageKind.OPEN:
        raise FieldError("destinationStageId", "invalid", "destinationStageId must be another open stage")
    changes = {"stage_id": destination.id, "probability": destination.default_probability}
    edit_records(context, Opportunity, Opportunity.stage_id == source.id, changes)


def delete_stage(context: Context, stage_id: UUID, version: int, destination_id: UUID | None) -> None:
    session = context.session
    stage, other_stages = lock_stage(context, stage_id, version)
    if stage.kind is not StageKind.OPEN:
        raise RuleError("closed_stage_fixed", f"the {stage.kind} stage cannot be deleted")
    if not get_open_stages(other_stages):
        raise RuleError("last_open_stage", "the only open stage cannot be deleted")
    if destination_id is not None:
        move_opportunities(context, stage, get_readable_record(context, Stage, destination_id))
    elif session.scalar(select(exists().where(Opportunity.stage_id == stage_id))):
        detail = f"stage {stage_id} has opportunities; destinationStageId is required"
        raise RuleError("stage_in_use", detail, {"destinationStageId": "required"})
    session.execute(
        update(Opportunity)
        .where(Opportunity.last_open_stage_id == stage_id)
        .values(last_open_stage_id=destination_id)
    )
    session.delete(stage)
    renumber_stages(other_stages)
    signal_company(session, context.company.id)
