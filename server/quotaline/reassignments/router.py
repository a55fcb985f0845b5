from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.routing import create_router
from quotaline.reassignments import handover, selection
from quotaline.reassignments.schemas import (
    HandoverCounts,
    HandoverCreate,
    HandoverPreview,
    HandoverPreviewParams,
    ReassignmentCreate,
    ReassignmentRead,
)

router = create_router("reassignments")


@router.post("/reassignments/preview")
def preview_reassignment(context: ReadContext, body: ReassignmentCreate) -> ReassignmentRead:
    """Report what `POST /reassignments` would do, and change nothing."""
    return selection.preview_reassignment(context, body)


@router.post("/reassignments")
def reassign_records(context: WriteContext, body: ReassignmentCreate) -> ReassignmentRead:
    return selection.reassign_selection(context, body)


@router.get("/users/{id}/handover")
def preview_handover(
    context: ReadContext, id: UUID, params: Annotated[HandoverPreviewParams, Query()]
) -> HandoverPreview:
    """Count the user's customers, open leads, open opportunities and open activities."""
    return handover.preview_handover(context, id, params)


@router.post("/users/{id}/handover")
def hand_over_records(context: WriteContext, id: UUID, body: HandoverCreate) -> HandoverCounts:
    return handover.hand_over_records(context, id, body)
