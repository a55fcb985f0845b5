"""Test connection: one real call with the saved settings, whether or not the integration is enabled."""

from uuid import UUID

from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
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


async def verify_connection(config: ConnectorConfig, user_id: UUID) -> LocalizedText:
    """Describe what the call verified, or raise ConnectorError."""
    if config.find_missing_fields():
        raise ConnectorError(messages.MISSING_SETTINGS)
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
    integration, user_id, language = await transactions.run(
        lambda context: (get_integration(context, kind), context.user.id, context.user.language)
    )
    config = load_config(integration, CONFIG_TYPES[kind])
    try:
        ok, message = True, await verify_connection(config, user_id)
    except ConnectorError as error:
        ok, message = False, error.message
    await transactions.run(
        lambda context: record_status(context.session, integration, ok=ok, message=message)
    )
    return ConnectionTestRead(
        ok=ok, message=message.get_text(language), missing_settings=config.find_missing_fields()
    )
