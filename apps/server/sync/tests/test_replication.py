"""A device that pulls at arbitrary moments ends with exactly the server's records."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from accounts.tests.factories import UserFactory
from common.tests.clients import build_client
from dev.http_client import issue_access_token
from dev.payloads import build_putt_payload, build_session_payload
from practice.models import Putt, Session

RECORD_COUNT = 3
ACTIONS = ["put_session", "put_putt", "put_putt", "pull", "delete_putt", "delete_session"]

operations = st.lists(
    st.tuples(st.sampled_from(ACTIONS), st.integers(0, RECORD_COUNT - 1), st.integers(1, 9)),
    min_size=8,
    max_size=16,
)


class Replica:
    def __init__(self, client):
        self.client = client
        self.cursor = 0
        self.updated_at_by_id = {}

    def pull_page(self):
        page = self.client.get("/changes", {"sinceRevision": self.cursor, "limit": 2}).json()
        for record in page["sessions"] + page["putts"]:
            self.updated_at_by_id[record["id"]] = datetime.fromisoformat(record["updatedAt"])
        assert all(putt["sessionId"] in self.updated_at_by_id for putt in page["putts"])
        for tombstone in page["tombstones"]:
            self.updated_at_by_id.pop(tombstone["id"], None)
        self.cursor = page["revision"]
        return page["hasMore"]


@pytest.mark.django_db
@settings(max_examples=15)
@given(operations)
def test_replica_converges(operations):
    user = UserFactory()
    client = build_client(issue_access_token(user))
    replica = Replica(client)
    ids = [(uuid4(), uuid4()) for _ in range(RECORD_COUNT)]
    initial_operations = [("put_session", index, 0) for index in range(RECORD_COUNT)]

    for action, index, timestamp in initial_operations + operations:
        session_id, putt_id = ids[index]
        edit = {"updatedAt": datetime.fromtimestamp(timestamp, UTC)}
        match action:
            case "put_session":
                client.put(f"/sessions/{session_id}", build_session_payload(**edit))
            case "put_putt":
                client.put(f"/putts/{putt_id}", build_putt_payload(session_id, **edit))
            case "delete_session":
                client.delete(f"/sessions/{session_id}")
            case "delete_putt":
                client.delete(f"/putts/{putt_id}")
            case "pull":
                replica.pull_page()
    while replica.pull_page():
        pass

    records = [*Session.objects.filter(user=user), *Putt.objects.filter(user=user)]
    assert replica.updated_at_by_id == {str(record.id): record.updated_at for record in records}
