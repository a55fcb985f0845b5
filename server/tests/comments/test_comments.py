from uuid import UUID

import pytest

from tests.support.rows import insert_activity


@pytest.fixture
def activity(org):
    customer = org.rep.create("customers", name="Borealis")
    return insert_activity(org.rep, subject="Site survey", customer_id=UUID(customer["id"]))


def post_comment(actor, activity, text="Well done", **fields):
    return actor.post("/comments", {"activityId": str(activity.id), "text": text, **fields})


def list_kinds(actor):
    return [notification["kind"] for notification in actor.list("notifications")]


def test_acceptance_8_mentioned_rep_gets_the_comment_and_one_notification(org, activity):
    comment = post_comment(org.manager, activity, "@Maya Chen call them", mentions=[org.rep.id]).json()

    [notification] = org.rep.list("notifications")
    assert org.rep.list("comments", activityId=str(activity.id)) == [comment]
    assert [
        notification[name] for name in ("kind", "actorId", "entity", "recordId", "subject", "excerpt")
    ] == [
        "mention",
        org.manager.id,
        "activities",
        str(activity.id),
        "Site survey",
        "@Maya Chen call them",
    ]


def test_notification_names_its_comment(org, activity):
    comment = post_comment(org.manager, activity).json()

    assert org.rep.list("notifications")[0]["commentId"] == comment["id"]


def test_comment_notifies_the_owner_and_the_mentioned_user(org, activity):
    post_comment(org.manager, activity, mentions=[org.colleague.id, org.colleague.id])

    assert (list_kinds(org.rep), list_kinds(org.colleague)) == (["comment"], ["mention"])


def test_author_is_never_notified(org, activity):
    post_comment(org.rep, activity, mentions=[org.rep.id])

    assert list_kinds(org.rep) == []


def test_repeated_request_notifies_once(org, activity):
    body = {"activityId": str(activity.id), "text": "Well done"}
    for _ in range(2):
        org.manager.post("/comments", body, headers={"Idempotency-Key": "key"})

    assert list_kinds(org.rep) == ["comment"]


def test_mention_of_a_user_who_cannot_read_the_activity_returns_422(org, activity):
    response = post_comment(org.manager, activity, mentions=[org.south_rep.id])

    assert (response.status_code, response.json()["fieldErrors"]) == (
        422,
        {"mentions": "mention_not_allowed"},
    )
    assert org.manager.list("comments") == []


def test_mention_of_another_companys_admin_returns_422(org, other_org, activity):
    assert post_comment(org.manager, activity, mentions=[other_org.admin.id]).status_code == 422


def test_comment_on_an_unreadable_activity_returns_403(org, activity):
    assert post_comment(org.south_rep, activity).status_code == 403


def test_comment_is_hidden_with_its_activity(org, activity):
    comment = post_comment(org.manager, activity).json()

    assert org.south_rep.list("comments") == []
    assert org.south_rep.get(f"/comments/{comment['id']}").status_code == 403


@pytest.mark.parametrize(
    ("text", "code"), [(" \n", "required"), ("x" * 2001, "too_long"), ("a\0", "invalid")]
)
def test_invalid_text_returns_422(org, activity, text, code):
    assert post_comment(org.rep, activity, text).json()["fieldErrors"] == {"text": code}


def test_only_the_author_edits_or_deletes(org, activity):
    comment = post_comment(org.rep, activity).json()

    assert org.admin.update("comments", comment, text="Edited").status_code == 403
    assert org.admin.delete(f"/comments/{comment['id']}", version=1).status_code == 403


def test_stale_edit_returns_409(org, activity):
    comment = post_comment(org.rep, activity).json()
    org.rep.update("comments", comment, text="First edit")

    assert org.rep.update("comments", comment, text="Second edit").status_code == 409


def test_edit_replaces_the_excerpt_without_a_second_notification(org, activity):
    comment = post_comment(org.manager, activity, mentions=[org.rep.id]).json()

    org.manager.update("comments", comment, text="Corrected")

    assert [notification["excerpt"] for notification in org.rep.list("notifications")] == ["Corrected"]


def test_edit_moves_the_mention_notification(org, activity):
    comment = post_comment(org.manager, activity, mentions=[org.rep.id, org.admin.id]).json()

    org.manager.update("comments", comment, mentions=[org.colleague.id])

    assert [list_kinds(actor) for actor in (org.rep, org.admin, org.colleague)] == [
        ["comment"],
        [],
        ["mention"],
    ]


def test_edit_cannot_add_a_user_who_cannot_read_the_activity(org, activity):
    comment = post_comment(org.manager, activity).json()

    assert org.manager.update("comments", comment, mentions=[org.south_rep.id]).status_code == 422


def test_deleting_a_comment_deletes_its_notifications(org, activity):
    comment = post_comment(org.manager, activity).json()

    org.manager.delete(f"/comments/{comment['id']}", version=1)

    assert (org.rep.list("comments"), list_kinds(org.rep)) == ([], [])
