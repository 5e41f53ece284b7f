import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from channels.layers import InMemoryChannelLayer
from django.utils import timezone
from websockets import InvalidStatus

from accounts.tests.factories import UserFactory
from common.tests.clients import connect_websocket
from dev.http_client import HttpClient, issue_access_token
from dev.payloads import build_session_payload
from sync.tests.helpers import receive_close_code, receive_json


def connect_as(server_url, user):
    return connect_websocket(server_url, subprotocols=["bearer", issue_access_token(user)])


def put_session(client):
    return client.put(f"/sessions/{uuid4()}", json=build_session_payload())


@pytest.fixture
def websocket(server_url, user):
    with connect_as(server_url, user) as connection:
        receive_json(connection)
        yield connection


def test_accepts_the_token_as_subprotocol_and_sends_the_revision(server_url, user, session):
    with connect_as(server_url, user) as websocket:
        assert websocket.subprotocol == "bearer"
        assert receive_json(websocket) == {"type": "revision", "revision": 1}


def test_accepts_the_authorization_header(server_url, user):
    headers = {"Authorization": f"Bearer {issue_access_token(user)}"}

    with connect_websocket(server_url, additional_headers=headers) as websocket:
        assert receive_json(websocket)["revision"] == 0


def test_ignores_a_token_in_the_url(server_url, user):
    with connect_websocket(server_url, f"/updates?token={issue_access_token(user)}") as websocket:
        assert receive_close_code(websocket) == 4401


def test_refuses_an_invalid_token(server_url):
    with connect_websocket(server_url, subprotocols=["bearer", "invalid"]) as websocket:
        assert receive_close_code(websocket) == 4401


def test_refuses_a_deleted_account(server_url):
    with connect_as(server_url, UserFactory(is_active=False)) as websocket:
        assert receive_close_code(websocket) == 4401


def test_refuses_an_unknown_path(server_url):
    with pytest.raises(InvalidStatus, match="403"), connect_websocket(server_url, "/unknown"):
        pass


def test_announces_only_the_changes_of_its_user(server_url, websocket, http_client):
    with HttpClient(server_url, issue_access_token(UserFactory(revision=50))) as other_client:
        put_session(other_client)

    put_session(http_client)

    assert receive_json(websocket) == {"type": "revision", "revision": 1}


def test_ignores_client_messages(websocket, http_client):
    websocket.send("not JSON")
    websocket.send(b"\xff")

    put_session(http_client)

    assert receive_json(websocket)["revision"] == 1


def test_closes_when_the_account_is_deleted(websocket, http_client):
    http_client.delete("/account")

    assert receive_close_code(websocket) == 4401


def test_closes_when_the_token_expires(server_url, user, time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    token = issue_access_token(user)
    time_machine.shift(timedelta(minutes=15, milliseconds=-100))

    with connect_websocket(server_url, subprotocols=["bearer", token]) as websocket:
        receive_json(websocket)

        assert receive_close_code(websocket) == 4401


def test_write_succeeds_when_the_channel_layer_fails(http_client):
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=ConnectionError):
        assert put_session(http_client).status_code == 200


def test_write_succeeds_when_the_channel_layer_never_answers(http_client, monkeypatch):
    monkeypatch.setattr("sync.notifications.SEND_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", lambda *_: asyncio.Future())

    assert put_session(http_client).status_code == 200
