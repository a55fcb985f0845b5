from typing import Annotated

from fastapi import Form

from quotaline.auth.dependencies import WriteContext
from quotaline.core.routing import create_router
from quotaline.imports import service
from quotaline.imports.schemas import ImportEntity, ImportOptions, ImportRead, ImportRequest

router = create_router("imports", "/imports")


@router.post("/{entity}")
def import_file(
    context: WriteContext,
    entity: ImportEntity,
    body: Annotated[ImportRequest, Form(media_type="multipart/form-data")],
) -> ImportRead:
    """Anyone imports leads. The other entities need an admin."""
    return service.import_file(
        context,
        entity,
        body.file.file.read(),
        body.mapping or {},
        body.options or ImportOptions(),
        is_dry_run=body.dry_run,
    )
