"""Behaviour that sessions, putts and rounds share."""

from types import SimpleNamespace
from uuid import uuid4

import pytest

from accounts.models import User
from common.errors import NotFoundError
from common.tests.clients import get_error, get_invalid_fields, run_concurrently
from dev.payloads import build_putt_payload, build_round_payload, build_session_payload
from practice.models import Session
from practice.tests.factories import SessionFactory
from sync.services import save_record

CHILD_COLLECTIONS = ["putts", "rounds"]


@pytest.fixture(params=["sessions", *CHILD_COLLECTIONS])
def record(request, green_session):
    payload, edit = {
        "sessions": (build_session_payload(), {"note": "edited"}),
        "putts": (build_putt_payload(green_session.id), {"tip": "tips.edited"}),
        "rounds": (build_round_payload(green_session.id), {"state": "finished", "holes": []}),
    }[request.param]
    return SimpleNamespace(path=f"/{request.param}/{uuid4()}", payload=payload, edit=edit)


def test_repeated_put_changes_nothing(client, record):
    first_reply = client.put(record.path, record.payload).json()
    feed = client.get("/changes").json()

    assert client.put(record.path, record.payload).json() == first_reply
    assert client.get("/changes").json() == feed


def test_later_edit_replaces_the_record(client, record):
    stored = client.put(record.path, record.payload).json()
    edit = {**record.edit, "updatedAt": "2027-01-05T10:00:00.001Z"}

    client.put(record.path, {**record.payload, **edit})

    assert client.put(record.path, record.payload).json() == {**stored, **edit}


def test_earlier_edit_gets_the_stored_record(client, record):
    stored = client.put(record.path, record.payload).json()
    edit = {**record.edit, "updatedAt": "2027-01-05T18:59:59.999+09:00"}

    assert client.put(record.path, {**record.payload, **edit}).json() == stored


def test_ignores_device_only_fields(client, record):
    response = client.put(record.path, {**record.payload, "synced": False, "clipLocalUri": "a.mp4"})

    assert response.status_code == 200
    assert not response.json().keys() & {"synced", "clipLocalUri"}


@pytest.mark.parametrize("record", CHILD_COLLECTIONS, indirect=True)
def test_foreign_session_is_indistinguishable_from_a_missing_one(client, record):
    foreign_response, missing_response = [
        client.put(record.path, {**record.payload, "sessionId": session_id})
        for session_id in [SessionFactory(kind="green").id, uuid4()]
    ]

    assert get_error(foreign_response) == (404, "session_not_found")
    assert foreign_response.json() == missing_response.json()


@pytest.mark.parametrize("record", CHILD_COLLECTIONS, indirect=True)
def test_record_cannot_move_to_another_session(client, user, record):
    client.put(record.path, record.payload)
    other_session = SessionFactory(user=user, kind="green")

    response = client.put(record.path, {**record.payload, "sessionId": other_session.id})

    assert get_invalid_fields(response) == ["sessionId"]


def test_concurrent_puts_create_one_record_and_one_revision(http_client):
    path = f"/sessions/{uuid4()}"

    responses = run_concurrently(lambda: http_client.put(path, json=build_session_payload()), 6)

    assert [response.status_code for response in responses] == [200] * 6
    assert (Session.objects.count(), User.objects.get().revision) == (1, 1)


def test_insert_that_loses_its_id_to_another_user_raises_not_found(user):
    with pytest.raises(NotFoundError):
        save_record(locked_user=user, record=SessionFactory(), is_new=True)
