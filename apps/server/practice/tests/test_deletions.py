from uuid import uuid4

import pytest

from common.tests.clients import get_error
from dev.payloads import build_putt_payload, build_round_payload, build_session_payload
from practice.models import Hole, Putt, Round, Session
from practice.tests.factories import HoleFactory, PuttFactory
from sync.models import Tombstone

FUTURE_TIMESTAMP = "2099-01-01T00:00:00.000Z"


def test_deleting_a_session_deletes_only_its_children(client, green_session, putt):
    PuttFactory(session=green_session)
    HoleFactory(round__session=green_session)

    client.delete(f"/sessions/{green_session.id}")

    assert (Session.objects.get(), Putt.objects.get()) == (putt.session, putt)
    assert (Round.objects.count(), Hole.objects.count()) == (0, 0)


def test_deleting_a_putt_keeps_the_rest_of_the_session(client, putt):
    other_putt = PuttFactory(session=putt.session)

    client.delete(f"/putts/{putt.id}")

    assert Putt.objects.get() == other_putt


def test_repeated_delete_changes_nothing(client, session):
    statuses = [client.delete(f"/sessions/{session.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert Tombstone.objects.count() == 1


@pytest.mark.parametrize("is_uploaded", [True, False])
def test_session_deletion_wins_over_a_later_put(client, session, is_uploaded):
    path = f"/sessions/{session.id if is_uploaded else uuid4()}"
    client.delete(path)

    response = client.put(path, build_session_payload(updatedAt=FUTURE_TIMESTAMP))

    assert get_error(response) == (410, "record_deleted")


def test_putt_deletion_wins_over_a_later_put(client, putt):
    client.delete(f"/putts/{putt.id}")
    payload = build_putt_payload(putt.session_id, updatedAt=FUTURE_TIMESTAMP)

    assert get_error(client.put(f"/putts/{putt.id}", payload)) == (410, "record_deleted")


@pytest.mark.parametrize(
    ("collection", "build_payload"),
    [("putts", build_putt_payload), ("rounds", build_round_payload)],
)
def test_deleted_session_accepts_no_new_child(client, green_session, collection, build_payload):
    client.delete(f"/sessions/{green_session.id}")

    response = client.put(f"/{collection}/{uuid4()}", build_payload(green_session.id))

    assert get_error(response) == (410, "record_deleted")


def test_tombstone_of_another_user_does_not_block_an_id(client, other_client):
    path = f"/sessions/{uuid4()}"
    other_client.delete(path)

    assert client.put(path, build_session_payload()).status_code == 200
