from dataclasses import dataclass

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient
from sqlalchemy import update

from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from tests.support.openid_provider import OpenIdProvider, parse_query

CODE_VERIFIER = "v" * 43


@dataclass
class SignInFlow:
    """Does the app's and the browser's part of a sign-in."""

    client: TestClient
    provider: OpenIdProvider

    def start(self, **overrides):
        params = {
            "redirectUri": "quotaline://auth",
            "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
            "state": "app-state",
            **overrides,
        }
        return self.client.get("/auth/authorize", params=params, follow_redirects=False)

    def approve(self, **overrides):
        return self.provider.approve(self.start(**overrides).headers["Location"])

    def call_back(self, params):
        return self.client.get("/auth/callback", params=params, follow_redirects=False)

    def get_app_params(self, **callback_overrides):
        """Return the query of the final redirect to the app."""
        return parse_query(self.call_back({**self.approve(), **callback_overrides}).headers["Location"])

    def redeem(self, code, code_verifier=CODE_VERIFIER):
        return self.client.post("/auth/session", json={"code": code, "codeVerifier": code_verifier})

    def sign_in(self, **overrides):
        app_url = self.call_back(self.approve(**overrides)).headers["Location"]
        return self.redeem(parse_query(app_url)["code"])

    def get_profile(self, **overrides):
        token = self.sign_in(**overrides).json()["token"]
        return self.client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()


@pytest.fixture
def provider(org):
    provider = OpenIdProvider()
    with open_transaction() as session:
        session.execute(update(Company).values(oidc_issuer=provider.issuer))
    yield provider
    provider.stop()


@pytest.fixture
def flow(client, provider):
    return SignInFlow(client, provider)
