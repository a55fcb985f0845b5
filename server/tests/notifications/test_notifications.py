from uuid import UUID, uuid4

import pytest

from tests.support.rows import insert_activity

READ_AT = "2020-01-01T00:00:00Z"


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


@pytest.fixture
def notification(org, customer):
    activity = insert_activity(org.rep, customer_id=UUID(customer["id"]))
    org.rep.create("comments", activityId=str(activity.id), text="Secret", mentions=[org.colleague.id])
    return org.colleague.list("notifications")[0]


def test_notification_is_private_even_from_an_admin(org, notification):
    assert org.admin.list("notifications") == []
    assert org.admin.update("notifications", notification, readAt=READ_AT).status_code == 403


def test_second_device_marks_read_without_a_conflict(org, notification):
    first_result = org.colleague.update("notifications", notification, readAt=READ_AT).json()

    response = org.colleague.update("notifications", notification, readAt=READ_AT)

    assert (response.status_code, response.json()["readAt"]) == (200, first_result["readAt"])


def test_null_read_at_marks_unread(org, notification):
    org.colleague.update("notifications", notification, readAt=READ_AT)

    org.colleague.update("notifications", notification, readAt=None)

    assert len(org.colleague.list("notifications", isRead=False)) == 1


def test_bulk_read_ignores_unknown_ids(org, notification):
    response = org.colleague.post("/notifications/read", {"ids": [notification["id"], str(uuid4())]})

    assert (response.status_code, org.colleague.list("notifications", isRead=False)) == (204, [])


def test_bulk_read_ignores_another_users_ids(org, notification):
    org.admin.post("/notifications/read", {"ids": [notification["id"]]})

    assert org.colleague.read("notifications", notification)["readAt"] is None


def test_notification_is_hidden_once_its_record_is_unreadable(org, customer, notification):
    cursor = org.colleague.get("/sync").json()["cursor"]

    org.admin.update("customers", customer, territoryId=org.south_id)

    assert org.colleague.list("notifications") == []
    assert org.colleague.get(f"/notifications/{notification['id']}").status_code == 403
    assert org.colleague.get("/sync", since=cursor).json()["removedIds"]["notifications"] == [
        notification["id"]
    ]


def test_reassignment_notification_is_hidden_after_the_next_reassignment(org):
    lead = org.manager.create("leads", name="Omar Haddad", ownerId=org.rep.id)
    assert len(org.rep.list("notifications")) == 1

    org.manager.update("leads", lead, ownerId=org.colleague.id)

    assert org.rep.list("notifications") == []
