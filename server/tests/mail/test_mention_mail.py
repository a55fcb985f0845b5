from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from quotaline.core.clock import get_current_time
from quotaline.mail.tasks import send_due_mail
from quotaline.notifications.tasks import mail_unread_mentions
from tests.support.rows import insert_activity


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


@pytest.fixture(autouse=True)
def comment(org, customer, smtp_server):
    smtp_server.start()
    activity = insert_activity(
        org.rep, subject="Site survey", customer_id=UUID(customer["id"]), customer_name="Borealis"
    )
    return org.manager.create(
        "comments", activityId=str(activity.id), text="@Tom Okafor join us", mentions=[org.colleague.id]
    )


def run_mail_tasks_after(minutes):
    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        mail_unread_mentions()
        send_due_mail()


def test_unread_mention_is_mailed_once_after_15_minutes(org, smtp_server):
    run_mail_tasks_after(minutes=16)
    run_mail_tasks_after(minutes=40)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (
        org.colleague.email,
        "Dana Kim mentioned you on Site survey",
    )
    assert "> @Tom Okafor join us" in message.get_content()


def test_mention_is_mailed_in_the_recipients_language(org, smtp_server):
    org.colleague.patch("/me", {"language": "es"})

    run_mail_tasks_after(minutes=16)

    assert smtp_server.messages[0].get_content().startswith("Dana Kim te mencionó en Site survey (Borealis):")


def test_mention_mail_links_to_the_comment(comment, smtp_server):
    run_mail_tasks_after(minutes=16)

    link = f"quotaline://activities/{comment['activityId']}?commentId={comment['id']}"
    assert link in smtp_server.messages[0].get_content()


def test_mention_is_not_mailed_before_15_minutes(smtp_server):
    run_mail_tasks_after(minutes=14)

    assert smtp_server.messages == []


def test_read_mention_is_not_mailed(org, smtp_server):
    org.colleague.post("/notifications/read", {"ids": [org.colleague.list("notifications")[0]["id"]]})

    run_mail_tasks_after(minutes=16)

    assert smtp_server.messages == []


def test_deleted_comment_is_not_mailed(org, comment, smtp_server):
    org.manager.delete(f"/comments/{comment['id']}", version=1)

    run_mail_tasks_after(minutes=16)

    assert smtp_server.messages == []


def test_mention_is_not_mailed_to_a_user_who_lost_access(org, customer, smtp_server):
    org.admin.update("customers", customer, territoryId=org.south_id)

    run_mail_tasks_after(minutes=16)

    assert smtp_server.messages == []
