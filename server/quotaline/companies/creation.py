"""What an operator does to a company from the command line."""

from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, EmailStr, StringConstraints
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from quotaline.auth.sessions import delete_user_sessions
from quotaline.companies.fields import Currency, IssuerUrl, PhoneRegion, Slug, TimeZone
from quotaline.companies.models import Company
from quotaline.core.encryption import encrypt_text
from quotaline.core.errors import FieldError, NotFoundError
from quotaline.core.schemas import Name, RequestSchema, WithoutNul
from quotaline.stages.defaults import build_default_stages
from quotaline.users.models import Role, User

LowerCaseEmail = Annotated[EmailStr, AfterValidator(str.lower)]
Credential = Annotated[str, StringConstraints(min_length=1, max_length=4096), WithoutNul]


class CompanyCreate(RequestSchema):
    name: Name
    slug: Slug
    admin_email: LowerCaseEmail
    admin_name: Name | None = None
    time_zone: TimeZone
    currency: Currency
    phone_region: PhoneRegion
    oidc_issuer: IssuerUrl
    oidc_client_id: Credential
    oidc_client_secret: Credential
    trusts_issuer_email: bool = False


class CompanyReconfiguration(RequestSchema):
    slug: Slug
    name: Name | None = None
    oidc_issuer: IssuerUrl | None = None
    oidc_client_id: Credential | None = None
    oidc_client_secret: Credential | None = None
    trusts_issuer_email: bool | None = None


class AdminGrant(RequestSchema):
    slug: Slug
    email: LowerCaseEmail
    name: Name | None = None
    reset_identity: bool = False


def build_admin(company_id: UUID, email: str, display_name: str | None) -> User:
    display_name = display_name or email.partition("@")[0]
    return User(company_id=company_id, email=email, display_name=display_name, role=Role.ADMIN)


def create_company(session: Session, values: CompanyCreate) -> Company:
    if session.scalar(select(Company.id).where(Company.slug == values.slug)):
        raise FieldError("slug", "duplicate_slug", f"a company with the slug {values.slug} exists")
    company = Company(
        id=uuid4(),
        encrypted_oidc_client_secret=encrypt_text(values.oidc_client_secret),
        **values.model_dump(by_alias=False, exclude={"admin_email", "admin_name", "oidc_client_secret"}),
    )
    session.add(company)
    session.flush()
    session.add(build_admin(company.id, values.admin_email, values.admin_name))
    session.add_all(build_default_stages(company.id))
    return company


def lock_company(session: Session, slug: str) -> Company:
    company = session.scalar(select(Company).where(Company.slug == slug).with_for_update(key_share=True))
    if company is None:
        raise NotFoundError(f"no company has the slug {slug}")
    return company


def reconfigure_company(session: Session, values: CompanyReconfiguration) -> Company:
    company = lock_company(session, values.slug)
    if values.oidc_issuer not in (None, company.oidc_issuer):
        if values.oidc_client_secret is None:
            raise FieldError("oidcClientSecret", "required", "a new issuer requires its client secret")
        # Each user binds to the new issuer by verified email. Trust in the old issuer does not carry over.
        session.execute(
            update(User).where(User.company_id == company.id).values(oidc_issuer=None, oidc_subject=None)
        )
        company.trusts_issuer_email = False
    if values.oidc_client_secret:
        company.encrypted_oidc_client_secret = encrypt_text(values.oidc_client_secret)
    changes = values.model_dump(by_alias=False, exclude_none=True, exclude={"oidc_client_secret"})
    for field_name, value in changes.items():
        setattr(company, field_name, value)
    company.version += 1
    return company


def grant_admin(session: Session, grant: AdminGrant) -> User:
    """Make `grant.email` an active admin, and invite it when the company has no such user."""
    company = lock_company(session, grant.slug)
    user = session.scalar(
        select(User)
        .where(User.company_id == company.id, User.email == grant.email)
        .with_for_update(key_share=True)
    )
    if user is None:
        user = build_admin(company.id, grant.email, grant.name)
        session.add(user)
        return user
    user.role = Role.ADMIN
    user.active = True
    user.display_name = grant.name or user.display_name
    user.version += 1
    if grant.reset_identity:
        user.oidc_issuer = user.oidc_subject = None
        delete_user_sessions(session, user.id)
    return user
