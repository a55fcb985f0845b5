"""Calls to a company's OpenID provider. They are async, so a slow provider holds no thread."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import cache, lru_cache
from ssl import SSLContext
from typing import Any

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from cryptography.fernet import InvalidToken
from joserfc.errors import JoseError

from quotaline.auth.models import SignInAttempt
from quotaline.companies.models import Company
from quotaline.core.encryption import decrypt_text
from quotaline.core.settings import get_settings

PROVIDER_DEADLINE_SECONDS = 10
# Some providers send a boolean claim as a string.
TRUE_CLAIM_VALUES = (True, "true", "1")


class ProviderError(Exception):
    """`code` is the `error` parameter of the redirect to the app."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


@dataclass(frozen=True)
class Identity:
    subject: str
    verified_email: str | None


def get_callback_url() -> str:
    return f"{get_settings().public_url}/auth/callback"


@cache
def get_ssl_context() -> SSLContext:
    """Shared, because loading the certificates for each call would block the event loop."""
    return httpx2.create_ssl_context()


@lru_cache(maxsize=1024)
def create_client(issuer: str, client_id: str, encrypted_client_secret: str) -> StarletteOAuth2App:
    """Cached, because a client keeps the provider's metadata and keys."""
    client: StarletteOAuth2App = OAuth().register(
        "company",
        client_id=client_id,
        client_secret=decrypt_text(encrypted_client_secret),
        server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={"scope": "openid email", "code_challenge_method": "S256", "verify": get_ssl_context()},
    )
    return client


@asynccontextmanager
async def open_client(company: Company) -> AsyncIterator[StarletteOAuth2App]:
    """Yield the company's client under one deadline, and report each failure as a ProviderError."""
    try:
        async with asyncio.timeout(PROVIDER_DEADLINE_SECONDS):
            yield create_client(
                company.oidc_issuer, company.oidc_client_id, company.encrypted_oidc_client_secret
            )
    except (TimeoutError, httpx2.HTTPError) as error:
        raise ProviderError("provider_unavailable", f"{type(error).__name__}: {error}") from error
    except InvalidToken as error:
        detail = "the client secret was stored under another SECRET_KEY; run update-company --new-secret"
        raise ProviderError("sign_in_failed", detail) from error
    # Authlib raises the built-in errors for a reply that is not JSON or lacks a field.
    except (AuthlibBaseError, JoseError, KeyError, RuntimeError, TypeError, ValueError) as error:
        raise ProviderError("sign_in_failed", f"{type(error).__name__}: {error}") from error


async def build_authorization_url(company: Company, attempt: SignInAttempt) -> str:
    async with open_client(company) as client:
        authorization = await client.create_authorization_url(
            get_callback_url(),
            state=attempt.provider_state,
            nonce=attempt.provider_nonce,
            code_verifier=attempt.provider_code_verifier,
            # Another app can claim the URL scheme, so a provider's session must not sign in silently.
            prompt="login",
        )
    return str(authorization["url"])


def get_verified_email(claims: Mapping[str, Any], company: Company) -> str | None:
    email = claims.get("email")
    # `xms_edov` is Microsoft Entra's claim that the tenant owns the address's domain.
    is_verified = any(claims.get(name) in TRUE_CLAIM_VALUES for name in ("email_verified", "xms_edov"))
    if isinstance(email, str) and (is_verified or company.trusts_issuer_email):
        return email.lower()
    return None


async def fetch_identity(company: Company, attempt: SignInAttempt, code: str) -> Identity:
    async with open_client(company) as client:
        token = await client.fetch_access_token(
            get_callback_url(), code=code, code_verifier=attempt.provider_code_verifier
        )
        claims = await client.parse_id_token(
            token,
            nonce=attempt.provider_nonce,
            claims_options={
                "iss": {"essential": True, "value": attempt.issuer},
                "aud": {"essential": True, "value": company.oidc_client_id},
            },
        )
        if not claims:
            raise ProviderError("sign_in_failed", "the token response has no id_token")
        email = get_verified_email(claims, company)
        if email is None and "userinfo_endpoint" in client.server_metadata:
            user_info = await client.userinfo(token=token)
            if user_info.get("sub") != claims["sub"]:
                raise ProviderError("sign_in_failed", "the UserInfo sub differs from the ID token's sub")
            email = get_verified_email(user_info, company)
        return Identity(str(claims["sub"]), email)
