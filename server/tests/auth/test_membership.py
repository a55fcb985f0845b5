import pytest
from sqlalchemy import update

from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from tests.support.organization import create_actor


def assert_no_membership(response):
    assert (response.status_code, response.json()["code"]) == (403, "no_membership")


def test_first_sign_in_binds_the_invitation_without_a_new_version(flow, org):
    profile = flow.get_profile()
    assert (profile["id"], profile["version"]) == (org.rep.id, 1)
    assert profile["firstSignedInAt"] is not None


def test_email_match_ignores_case(flow, provider, org):
    provider.claims["email"] = "Maya@Example.com"
    assert flow.get_profile()["id"] == org.rep.id


def test_email_may_come_only_from_user_info(flow, provider, org):
    provider.user_info, provider.claims = provider.claims, {"sub": "subject-1"}
    assert flow.get_profile()["id"] == org.rep.id


def test_uninvited_email_has_no_membership(flow, provider):
    provider.claims["email"] = "sam@example.com"
    assert_no_membership(flow.sign_in())


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_has_no_membership(flow, provider, email_verified):
    provider.claims["email_verified"] = email_verified
    assert_no_membership(flow.sign_in())


def test_entra_domain_ownership_claim_verifies_the_email(flow, provider, org):
    provider.claims.update(email_verified=None, xms_edov=True)
    assert flow.get_profile()["id"] == org.rep.id


def test_trusted_issuer_needs_no_verification_claim(flow, provider, org):
    provider.claims["email_verified"] = None
    with open_transaction() as session:
        session.execute(update(Company).values(trusts_issuer_email=True))
    assert flow.get_profile()["id"] == org.rep.id


def test_bound_email_is_refused_for_another_subject(flow, provider):
    flow.sign_in()
    provider.claims["sub"] = "subject-2"
    assert_no_membership(flow.sign_in())


def test_bound_subject_keeps_its_user_when_its_email_changes(flow, provider, org):
    flow.sign_in()
    provider.claims["email"] = org.admin.email
    assert flow.get_profile()["id"] == org.rep.id


def test_invitation_of_another_company_gives_no_membership(client, flow, provider, other_org):
    provider.claims["email"] = create_actor(client, other_org.company_id, "Sam Rivera").email
    assert_no_membership(flow.sign_in(company="acme"))


def test_deactivated_user_has_no_membership(flow, org):
    org.admin.update("users", org.admin.get(f"/users/{org.rep.id}").json(), active=False)
    assert_no_membership(flow.sign_in())
