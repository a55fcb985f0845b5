from uuid import UUID

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.settings import get_settings
from quotaline.mail.models import OutgoingMail
from quotaline.users.models import User


@pytest.fixture
def smtp_url(monkeypatch):
    """No worker runs here, so queued mail stays in the outbox."""
    monkeypatch.setattr(get_settings(), "smtp_url", SecretStr("smtp://mail.example.com"))


@pytest.fixture
def user(org):
    return org.admin.create("users", displayName="Lena {Fischer}", email="lena@example.com")


def load_outbox():
    with open_transaction() as session:
        return session.scalars(select(OutgoingMail).order_by(OutgoingMail.created_at)).all()


def mark_signed_in(user):
    with open_transaction() as session:
        session.get_one(User, UUID(user["id"])).first_signed_in_at = get_current_time()


def test_creating_a_user_mails_the_invitation(smtp_url, user):
    (mail,) = load_outbox()

    assert mail.recipient == "lena@example.com"
    assert mail.subject == "Alex Silva invited you to Acme on Quotaline"
    assert mail.body.startswith("Hello Lena {Fischer},")


def test_invitation_is_in_the_inviters_language(smtp_url, org):
    org.admin.patch("/me", {"language": "es"})

    org.admin.create("users", displayName="Lena Fischer", email="lena@example.com")

    assert load_outbox()[0].subject == "Alex Silva te ha invitado a Acme en Quotaline"


def test_refused_user_gets_no_mail(smtp_url, org):
    org.admin.post("/users", {"displayName": "Maya", "email": org.rep.email})

    assert load_outbox() == []


def test_corrected_email_gets_the_invitation(smtp_url, org, user):
    org.admin.update("users", user, email="lena.fischer@example.com")

    assert load_outbox()[-1].recipient == "lena.fischer@example.com"


def test_new_email_of_a_signed_in_user_gets_no_invitation(smtp_url, org, user):
    mark_signed_in(user)

    org.admin.update("users", user, email="lena.fischer@example.com")

    assert len(load_outbox()) == 1


def test_invitation_can_be_sent_again(smtp_url, org, user):
    org.admin.post(f"/users/{user['id']}/invitation")

    assert [mail.recipient for mail in load_outbox()] == ["lena@example.com"] * 2


def test_resending_without_smtp_says_so(org, user):
    assert org.admin.post(f"/users/{user['id']}/invitation").json()["code"] == "mail_not_configured"


def test_resending_to_a_signed_in_user_is_refused(smtp_url, org, user):
    mark_signed_in(user)

    assert org.admin.post(f"/users/{user['id']}/invitation").json()["code"] == "user_already_signed_in"


def test_manager_cannot_resend(smtp_url, org, user):
    assert org.manager.post(f"/users/{user['id']}/invitation").status_code == 403


def test_list_filters_by_first_sign_in(org, user):
    mark_signed_in(user)

    assert [item["id"] for item in org.admin.list("users", hasSignedIn=True)] == [user["id"]]
