from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from aminote.app import create_app
from tests.support.records import create_write


@contextmanager
def connect_socket(client, user):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnection:
        socket.receive_json()
    return disconnection.value.code


def test_change_reaches_a_member_on_another_api_instance(user, caregiver, profile_id, settings):
    with TestClient(create_app(settings)) as client, connect_socket(client, caregiver) as socket:
        user.save(create_write("food_log", profile_id))

        assert socket.receive_json() == {"type": "changed", "profileId": profile_id}


def test_removed_member_is_told_once_and_then_hears_nothing(settings, user, caregiver, profile_id):
    with TestClient(create_app(settings)) as client, connect_socket(client, caregiver) as socket:
        user.delete(f"/profiles/{profile_id}/members/{caregiver.id}")
        assert socket.receive_json()["profileId"] == profile_id

        user.save(create_write("food_log", profile_id))
        own_profile_id = caregiver.create_profile()
        assert socket.receive_json()["profileId"] == own_profile_id


def test_profile_deletion_is_announced(settings, user, caregiver, profile_id):
    with TestClient(create_app(settings)) as client, connect_socket(client, caregiver) as socket:
        user.delete(f"/profiles/{profile_id}")

        assert socket.receive_json()["profileId"] == profile_id


@pytest.mark.parametrize(
    "message", ['{"token": "a.b.c"}', '{"token": "\\ud800"}', "{}", "[", b"\0"]
)
def test_bad_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/sync/live") as socket:
        (socket.send_bytes if isinstance(message, bytes) else socket.send_text)(message)

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_the_socket(client, user):
    with connect_socket(client, user) as socket:
        user.post("/auth/signout")

        assert receive_close_code(socket) == 4401


def test_updates_resume_after_the_listener_loses_its_connection(client, user, session):
    with connect_socket(client, user) as socket:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
        assert receive_close_code(socket) == 1012

    with connect_socket(client, user) as socket:
        profile_id = user.create_profile()
        assert socket.receive_json()["profileId"] == profile_id


def test_session_that_received_a_page_with_its_push_is_not_prompted(user, profile_id, settings):
    body = {"writes": [create_write("food_log", profile_id)], "since": user.pull()["cursor"]}
    with TestClient(create_app(settings)) as client, connect_socket(client, user) as socket:
        user.post("/sync", json=body).raise_for_status()
        other_profile_id = user.create_profile()

        assert socket.receive_json()["profileId"] == other_profile_id
