from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from common.tests.clients import get_invalid_fields
from dev.payloads import build_session_payload
from practice.models import Session


def test_stores_every_field_unchanged(client, user):
    session_id = str(uuid4())
    payload = build_session_payload(
        endedAt="2027-01-05T10:20:00.120Z",
        note=" <b>느린 그린</b> ⛳'; --\n",
        surfaceName="Home mat",
        drillType="gate",
        drillScore=7,
    )

    client.put(f"/sessions/{session_id}", payload)

    expected = {**payload, "id": session_id, "userId": str(user.id)}
    assert client.get("/changes").json()["sessions"] == [expected]


def test_takes_the_owner_from_the_token(client, user):
    client.put(f"/sessions/{uuid4()}", build_session_payload(userId=UserFactory().id))

    assert Session.objects.get().user == user


def test_accepts_a_note_of_500_characters(client):
    response = client.put(f"/sessions/{uuid4()}", build_session_payload(note="🏌" * 500))

    assert response.json()["note"] == "🏌" * 500


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "simulator"},
        {"note": "a" * 501},
        {"note": "a\0b"},
        {"startedAt": "yesterday"},
        {"startedAt": "0001-01-01T00:00:00+09:00"},
        {"endedAt": "2027-01-05T09:59:59.999Z"},
        {"updatedAt": None},
        {"drillType": "clock"},
        {"drillScore": -1},
        {"drillScore": 2**31},
    ],
)
def test_refuses_an_invalid_field(client, fields):
    response = client.put(f"/sessions/{uuid4()}", build_session_payload(**fields))

    assert get_invalid_fields(response) == list(fields)
    assert not Session.objects.exists()


def test_kind_cannot_change(client, session):
    response = client.put(f"/sessions/{session.id}", build_session_payload(kind="green"))

    assert get_invalid_fields(response) == ["kind"]
