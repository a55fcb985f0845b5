from typing import Annotated

from pydantic import Field, StringConstraints

from quotaline.core.schemas import RequestSchema, Schema, ShortText, WithoutNul

OpaqueValue = Annotated[str, StringConstraints(min_length=1, max_length=4096), WithoutNul]


class CompanyParams(Schema):
    company: ShortText | None = Field(
        default=None, description="The company's slug. Optional while the server has one company."
    )


class AuthorizeParams(CompanyParams):
    redirect_uri: OpaqueValue
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="PKCE challenge, method S256.")
    state: Annotated[str, StringConstraints(min_length=1, max_length=512), WithoutNul]


class CallbackParams(Schema):
    state: OpaqueValue
    code: OpaqueValue | None = None
    error: OpaqueValue | None = None
    iss: OpaqueValue | None = None


class SignInCompanyRead(Schema):
    name: str
    slug: str


class SessionCreate(RequestSchema):
    code: str = Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class SessionRead(Schema):
    token: str
