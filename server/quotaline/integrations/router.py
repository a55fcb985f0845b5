from fastapi import APIRouter

from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.integrations import service
from quotaline.integrations.administration.router import router as administration_router
from quotaline.integrations.analytics.router import router as analytics_router
from quotaline.integrations.dependencies import Transactions
from quotaline.integrations.models import IntegrationKind
from quotaline.integrations.office.router import router as office_router
from quotaline.integrations.schemas import (
    ConnectionTestRead,
    IntegrationFeaturesRead,
    IntegrationRead,
    IntegrationUpdate,
)
from quotaline.integrations.verification import run_connection_test
from quotaline.integrations.workflow.router import router as workflow_router

settings_router = create_router("integrations", "/integrations")


@settings_router.get("")
def list_integrations(context: ReadContext) -> Page[IntegrationRead]:
    items = [service.build_integration_read(context, row) for row in service.list_integrations(context)]
    return Page(items=items, next_cursor=None)


@settings_router.get("/features")
def get_integration_features(context: ReadContext) -> IntegrationFeaturesRead:
    return service.get_features(context)


@settings_router.get("/{kind}")
def get_integration(context: ReadContext, kind: IntegrationKind) -> IntegrationRead:
    return service.build_integration_read(context, service.get_integration(context, kind))


@settings_router.put("/{kind}")
def save_integration(
    context: WriteContext, kind: IntegrationKind, body: IntegrationUpdate
) -> IntegrationRead:
    return service.build_integration_read(context, service.save_integration(context, kind, body))


@settings_router.post("/{kind}/test")
async def test_integration(transactions: Transactions, kind: IntegrationKind) -> ConnectionTestRead:
    return await run_connection_test(transactions, kind)


router = APIRouter()
router.include_router(settings_router)
router.include_router(workflow_router)
router.include_router(office_router)
router.include_router(analytics_router)
router.include_router(administration_router)
