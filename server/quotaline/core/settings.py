"""Server settings, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def split_comma_separated(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


CommaSeparated = BeforeValidator(split_comma_separated)


class Settings(BaseSettings):
    model_config = {"hide_input_in_errors": True}

    database_url: str = Field(repr=False)
    redis_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path
    smtp_url: SecretStr | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    min_app_version: str = Field(default="", pattern=r"^(\d+\.\d+\.\d+)?$")
    app_redirect_uris: Annotated[list[str], NoDecode, CommaSeparated] = ["quotaline://auth"]
    cors_origins: Annotated[list[str], NoDecode, CommaSeparated] = []
    integration_allowed_networks: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = []

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError("SECRET_KEY must be random; generate one with `openssl rand -hex 32`")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_namespace(self) -> str:
        """Prefix of Redis keys and channels, so that deployments can share one Redis server."""
        return f"quotaline:{self.sqlalchemy_url.database}:"


@cache
def get_settings() -> Settings:
    return Settings()
