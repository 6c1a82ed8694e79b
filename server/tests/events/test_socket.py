from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect


@contextmanager
def connect_socket(client):
    with client.http.websocket_connect("/events") as socket:
        socket.send_json({"token": client.token})
        assert socket.receive_json() == {"topic": "ready"}
        yield socket


def test_change_reaches_another_phone_of_the_store(owner, clerk):
    with connect_socket(clerk) as socket:
        owner.patch("/stores/current", {"name": "新店名"})

        assert socket.receive_json() == {"topic": "store"}


def test_change_does_not_reach_another_store(owner, other_owner):
    with connect_socket(other_owner) as socket:
        owner.patch("/stores/current", {"name": "新店名"})
        other_owner.create_clerk()

        assert socket.receive_json() == {"topic": "staff"}


def test_refused_write_publishes_nothing(owner):
    with connect_socket(owner) as socket:
        owner.request("PATCH", f"/staff/{owner.staff['id']}", {"active": False})
        owner.patch("/stores/current", {"name": "新店名"})

        assert socket.receive_json() == {"topic": "store"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not json"])
def test_socket_without_a_valid_token_is_closed(http, message):
    with http.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert socket.receive()["code"] == 4401


def test_deactivated_clerks_socket_is_closed(owner, clerk):
    with connect_socket(clerk) as socket:
        owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})

        assert socket.receive_json() == {"topic": "staff"}
        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
