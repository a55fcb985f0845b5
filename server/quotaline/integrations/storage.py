"""Reads an integration's row and its decrypted settings."""

from typing import TypeVar
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.core.encryption import decrypt_text
from quotaline.core.localization import LocalizedText
from quotaline.integrations.config import ConnectorConfig
from quotaline.integrations.errors import IntegrationDisabledError
from quotaline.integrations.models import Integration, IntegrationKind

ConfigT = TypeVar("ConfigT", bound=ConnectorConfig)


def find_integration(session: Session, company_id: UUID, kind: IntegrationKind) -> Integration | None:
    return session.scalar(
        select(Integration).where(Integration.company_id == company_id, Integration.kind == kind)
    )


def decrypt_secrets(integration: Integration) -> dict[str, str]:
    """Secrets stored under a previous SECRET_KEY count as not set, so an admin can enter them again."""
    try:
        return {name: decrypt_text(value) for name, value in integration.encrypted_secrets.items()}
    except InvalidToken:
        return {}


def load_config(integration: Integration, config_type: type[ConfigT]) -> ConfigT:
    return config_type.model_validate(integration.config | decrypt_secrets(integration))


def find_enabled_config(session: Session, company_id: UUID, config_type: type[ConfigT]) -> ConfigT | None:
    integration = find_integration(session, company_id, config_type.kind)
    return load_config(integration, config_type) if integration and integration.enabled else None


def get_enabled_config(session: Session, company_id: UUID, config_type: type[ConfigT]) -> ConfigT:
    config = find_enabled_config(session, company_id, config_type)
    if config is None:
        raise IntegrationDisabledError(config_type.kind)
    return config


def record_status(session: Session, integration: Integration, *, ok: bool, message: LocalizedText) -> bool:
    """Store the result of a call and lock the row. Return False if its settings have changed since."""
    updated_id = session.scalar(
        update(Integration)
        .where(Integration.id == integration.id, Integration.version == integration.version)
        .values(last_status=message, last_check_ok=ok, last_checked_at=get_current_time())
        .returning(Integration.id)
    )
    return updated_id is not None
