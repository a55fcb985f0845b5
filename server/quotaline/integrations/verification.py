"""Test connection: one real call with the saved settings, whether or not the integration is enabled."""

from uuid import UUID

from quotaline.integrations.administration.config import AdministrationConfig
from quotaline.integrations.administration.polling import verify_administration_system
from quotaline.integrations.analytics.config import AnalyticsConfig
from quotaline.integrations.analytics.links import verify_dashboard
from quotaline.integrations.config import ConnectorConfig
from quotaline.integrations.dependencies import TransactionRunner
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.models import IntegrationKind
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.verification import verify_office_suite
from quotaline.integrations.schemas import ConnectionTestRead
from quotaline.integrations.service import CONFIG_TYPES, get_integration
from quotaline.integrations.storage import load_config, record_status
from quotaline.integrations.workflow.config import WorkflowConfig
from quotaline.integrations.workflow.webhook import verify_engine


async def verify_connection(config: ConnectorConfig, user_id: UUID) -> str:
    """Describe what the call verified, or raise ConnectorError."""
    if missing_fields := config.find_missing_fields():
        raise ConnectorError(f"Save these settings first: {', '.join(missing_fields)}.")
    match config:
        case WorkflowConfig():
            return await verify_engine(config)
        case OfficeConfig():
            return await verify_office_suite(config)
        case AnalyticsConfig():
            return await verify_dashboard(config, user_id)
        case AdministrationConfig():
            return await verify_administration_system(config)
    raise TypeError(f"{type(config).__name__} has no connection test")


async def run_connection_test(transactions: TransactionRunner, kind: IntegrationKind) -> ConnectionTestRead:
    integration, user_id = await transactions.run(
        lambda context: (get_integration(context, kind), context.user.id)
    )
    config = load_config(integration, CONFIG_TYPES[kind])
    try:
        result = ConnectionTestRead(ok=True, message=await verify_connection(config, user_id))
    except ConnectorError as error:
        result = ConnectionTestRead(ok=False, message=error.detail)
    await transactions.run(
        lambda context: record_status(context.session, integration, ok=result.ok, message=result.message)
    )
    return result
