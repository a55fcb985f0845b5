"""Every write goes through the first API process, and every socket connects to the second."""

import json
from contextlib import ExitStack

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.sync.client import connect

from quotaline.core.database import POOL_SIZE, open_transaction
from tests.support.organization import create_organization
from tests.support.rows import insert_activity

RECEIVE_TIMEOUT_SECONDS = 15
RECENT_EVENT = {"type": "changed", "mode": "recent"}
COMPLETE_EVENT = {"type": "changed", "mode": "complete"}


@pytest.fixture
def org(cluster):
    return create_organization(cluster.first_client)


@pytest.fixture
def open_socket(cluster):
    with ExitStack() as exit_stack:

        def connect_and_send(first_message):
            url = f"ws://127.0.0.1:{cluster.ports[1]}/events"
            websocket = exit_stack.enter_context(connect(url, proxy=None))
            websocket.send(first_message)
            return websocket

        yield connect_and_send


@pytest.fixture
def subscribe(open_socket):
    def open_authenticated_socket(actor):
        websocket = open_socket(json.dumps({"token": actor.token}))
        assert receive_event(websocket) == {"type": "ready"}
        return websocket

    return open_authenticated_socket


def receive_event(websocket):
    """Return the next message, or the close code."""
    try:
        return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))
    except ConnectionClosed as error:
        return error.rcvd.code


def sign_out(actor):
    assert actor.delete("/auth/session").is_success


def test_comment_reaches_a_reader_and_never_another_user(cluster, org, subscribe):
    other_org = create_organization(cluster.first_client, slug="globex")
    activity = insert_activity(org.rep)
    reader_socket = subscribe(org.rep)
    non_readers = [(actor, subscribe(actor)) for actor in (org.colleague, org.south_rep, other_org.admin)]

    org.manager.create("comments", activityId=str(activity.id), text="Well done")

    assert receive_event(reader_socket) == RECENT_EVENT
    for actor, websocket in non_readers:
        # Signals arrive in order, so a close as the first event proves that none came before it.
        sign_out(actor)
        assert receive_event(websocket) == 4401


def test_deactivation_closes_the_socket(org, subscribe):
    websocket = subscribe(org.rep)

    org.admin.patch(f"/users/{org.rep.id}", {"version": 1, "active": False})

    assert receive_event(websocket) == 4401


def test_sign_out_leaves_another_users_socket_open(org, subscribe):
    websocket = subscribe(org.rep)

    sign_out(org.colleague)
    org.rep.create("customers", name="Borealis")

    assert receive_event(websocket) == RECENT_EVENT


def test_membership_change_reloads_the_scope(org, subscribe):
    websocket = subscribe(org.south_rep)
    member_ids = [org.rep.id, org.south_rep.id]
    org.admin.patch(f"/territories/{org.north_a_id}", {"version": 1, "memberIds": member_ids})
    assert receive_event(websocket) == COMPLETE_EVENT

    org.rep.create("customers", name="Borealis")

    assert receive_event(websocket) == RECENT_EVENT


def test_write_during_a_redis_outage_is_signalled_after_the_restart(cluster, org, subscribe):
    websocket = subscribe(org.manager)
    cluster.stop_redis()
    org.rep.create("customers", name="Written during the outage")

    cluster.start_redis()
    cluster.wait_for_subscriptions()

    assert receive_event(websocket) == COMPLETE_EVENT
    org.rep.create("customers", name="Written after the restart")
    assert receive_event(websocket) == RECENT_EVENT


def test_idle_sockets_hold_no_database_connection(cluster, org, subscribe):
    for _ in range(POOL_SIZE * 2):
        subscribe(org.rep)

    with open_transaction() as session:
        statement = text("SELECT state FROM pg_stat_activity WHERE application_name = :name")
        states = session.scalars(statement, {"name": f"api-{cluster.ports[1]}"}).all()
    assert states == ["idle"]


def test_invalid_token_closes_with_4401(open_socket):
    assert receive_event(open_socket(json.dumps({"token": "invalid"}))) == 4401


@pytest.mark.parametrize("first_message", ["not JSON", "{}", b"\x00"])
def test_malformed_first_message_closes_with_1008(open_socket, first_message):
    assert receive_event(open_socket(first_message)) == 1008
