"""Lists and saves a company's integrations."""

from uuid import uuid4

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from quotaline.access.context import Context
from quotaline.access.records import save_edit
from quotaline.core.clock import get_current_time
from quotaline.core.encryption import encrypt_text
from quotaline.core.errors import ConflictError, RuleError
from quotaline.events.signals import signal_company
from quotaline.integrations.administration.config import AdministrationConfig
from quotaline.integrations.analytics.config import AnalyticsConfig
from quotaline.integrations.config import ConnectorConfig
from quotaline.integrations.models import Integration, IntegrationKind, PinnedItem
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.routing import cancel_pending_routing
from quotaline.integrations.schemas import IntegrationFeaturesRead, IntegrationRead, IntegrationUpdate
from quotaline.integrations.storage import decrypt_secrets
from quotaline.integrations.workflow.config import WorkflowConfig

CONFIG_TYPES: dict[IntegrationKind, type[ConnectorConfig]] = {
    config_type.kind: config_type
    for config_type in (WorkflowConfig, OfficeConfig, AnalyticsConfig, AdministrationConfig)
}
MAILBOX_IDENTITY_FIELDS = {"mailboxAddress", "imapHost", "imapUsername"}


def build_integration_read(context: Context, integration: Integration) -> IntegrationRead:
    return IntegrationRead(
        kind=integration.kind,
        enabled=integration.enabled,
        config=integration.config,
        stored_secrets=sorted(decrypt_secrets(integration)),
        last_status=integration.last_status and integration.last_status.get_text(context.user.language),
        last_check_ok=integration.last_check_ok,
        last_checked_at=integration.last_checked_at,
        version=integration.version,
    )


def load_integrations(context: Context) -> dict[IntegrationKind, Integration]:
    """Return one integration of each kind. A kind that was never saved is blank and has version 0."""
    blank_integrations = {
        kind: Integration(kind=kind, enabled=False, config={}, encrypted_secrets={}, version=0)
        for kind in IntegrationKind
    }
    rows = context.session.scalars(select(Integration).where(Integration.company_id == context.company.id))
    return blank_integrations | {integration.kind: integration for integration in rows}


def get_integration(context: Context, kind: IntegrationKind) -> Integration:
    context.require_admin("read an integration")
    return load_integrations(context)[kind]


def list_integrations(context: Context) -> list[Integration]:
    context.require_admin("list integrations")
    return list(load_integrations(context).values())


def get_features(context: Context) -> IntegrationFeaturesRead:
    integrations = load_integrations(context)
    office = integrations[IntegrationKind.OFFICE]
    return IntegrationFeaturesRead(
        enabled_kinds=[kind for kind, integration in integrations.items() if integration.enabled],
        can_log_email=office.enabled and "mailboxAddress" in office.config,
        can_browse_documents=office.enabled and "webdavUrl" in office.config,
    )


def lock_integration(context: Context, kind: IntegrationKind) -> Integration:
    identity = {"company_id": context.company.id, "kind": kind}
    context.session.execute(
        insert(Integration).values(id=uuid4(), version=0, **identity).on_conflict_do_nothing()
    )
    return context.session.scalars(select(Integration).filter_by(**identity).with_for_update()).one()


def parse_config(kind: IntegrationKind, values: dict[str, str]) -> ConnectorConfig:
    try:
        return CONFIG_TYPES[kind].model_validate({name: value for name, value in values.items() if value})
    except ValidationError as error:
        problems = error.errors(include_input=False)
        raise RequestValidationError(
            [{**problem, "loc": ("body", "config", *problem["loc"])} for problem in problems]
        ) from None


def reject_fields(field_names: list[str], code: str, field_code: str, reason: str) -> None:
    if field_names:
        field_errors = {f"config.{name}": field_code for name in field_names}
        raise RuleError(code, f"{', '.join(field_errors)} {reason}", field_errors)


def find_changed_fields(previous_config: ConnectorConfig, config: ConnectorConfig) -> set[str]:
    previous_values = previous_config.model_dump()
    return {name for name, value in config.model_dump().items() if value != previous_values[name]}


def check_retained_secrets(config: ConnectorConfig, changed_fields: set[str], sent_fields: set[str]) -> None:
    """A stored secret never reaches a new address, where whoever edits the form could read it."""
    values = config.model_dump()
    exposed_secrets = [
        name
        for name, address_fields in config.address_fields_by_secret.items()
        if values[name] and name not in sent_fields and changed_fields.intersection(address_fields)
    ]
    reject_fields(exposed_secrets, "secret_required", "secret_required", "must be sent with a new address")


def store_config(integration: Integration, config: ConnectorConfig) -> None:
    values = {name: str(value) for name, value in config.model_dump(exclude_defaults=True).items()}
    secret_names = config.address_fields_by_secret.keys() & values.keys()
    integration.encrypted_secrets = {name: encrypt_text(values.pop(name)) for name in secret_names}
    integration.config = values


def discard_stale_state(context: Context, integration: Integration, changed_fields: set[str]) -> None:
    if changed_fields:
        integration.last_status = integration.last_check_ok = integration.last_checked_at = None
    if changed_fields & MAILBOX_IDENTITY_FIELDS:
        integration.imap_uid_validity = integration.imap_last_uid = 0
    if integration.kind is IntegrationKind.WORKFLOW and not integration.enabled:
        cancel_pending_routing(context.session, context.company.id)
    if integration.kind is IntegrationKind.OA and (changed_fields or not integration.enabled):
        context.session.execute(delete(PinnedItem).where(PinnedItem.company_id == context.company.id))


def save_integration(context: Context, kind: IntegrationKind, body: IntegrationUpdate) -> Integration:
    context.require_admin("change an integration")
    integration = lock_integration(context, kind)
    if body.version not in (None, integration.version):
        detail = f"version {body.version} is stale; current version is {integration.version}"
        raise ConflictError(
            "version_conflict", detail, current_record=build_integration_read(context, integration)
        )

    stored_values = integration.config | decrypt_secrets(integration)
    sent_values = {name: str(value) for name, value in body.config.items()}
    config = parse_config(kind, stored_values | sent_values)
    changed_fields = find_changed_fields(parse_config(kind, stored_values), config)
    check_retained_secrets(config, changed_fields, set(sent_values))
    if body.enabled:
        reject_fields(config.find_missing_fields(), "validation_failed", "required", "must be set")

    store_config(integration, config)
    save_edit(context, integration, {"enabled": body.enabled, "next_poll_at": get_current_time()})
    discard_stale_state(context, integration, changed_fields)
    signal_company(context.session, context.company.id)
    return integration
