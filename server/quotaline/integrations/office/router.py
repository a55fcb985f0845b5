from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.auth.dependencies import WriteContext
from quotaline.core.routing import create_router
from quotaline.integrations.dependencies import Transactions
from quotaline.integrations.errors import IntegrationDisabledError
from quotaline.integrations.office import compose, webdav
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.schemas import (
    ComposeLinkCreate,
    ComposeLinkRead,
    DirectoryParams,
    DirectoryRead,
)
from quotaline.integrations.storage import get_enabled_config

router = create_router("integrations")


@router.post("/opportunities/{id}/compose-link", status_code=201)
def create_compose_link(context: WriteContext, id: UUID, body: ComposeLinkCreate) -> ComposeLinkRead:
    return compose.create_compose_link(context, id, body.to)


@router.get("/integrations/office/files")
async def list_office_files(
    transactions: Transactions, params: Annotated[DirectoryParams, Query()]
) -> DirectoryRead:
    config = await transactions.run(
        lambda context: get_enabled_config(context.session, context.company.id, OfficeConfig)
    )
    if not config.webdav_url:
        raise IntegrationDisabledError(config.kind)
    return DirectoryRead(entries=await webdav.list_directory(config, params.path))
