from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from common.tests.clients import get_invalid_fields
from dev.payloads import build_putt_payload, build_session_payload
from practice.tests.factories import HoleFactory, PuttFactory, RoundFactory, SessionFactory
from sync.feed import get_change_page


def get_page(client, **query):
    return client.get("/changes", query).json()


def list_ids(page):
    collections = ["sessions", "putts", "rounds", "tombstones"]
    return [entry["id"] for collection in collections for entry in page[collection]]


def test_new_account_sees_no_record_of_another_user(other_client, putt):
    assert get_page(other_client) == {
        "sessions": [],
        "putts": [],
        "rounds": [],
        "tombstones": [],
        "revision": 0,
        "hasMore": False,
    }


def test_pages_across_record_types_in_revision_order(client, green_session):
    round_ = RoundFactory(session=green_session)
    putt = PuttFactory(session=green_session)
    deleted_id = str(uuid4())
    client.delete(f"/putts/{deleted_id}")

    first = get_page(client, limit=2)
    second = get_page(client, limit=2, sinceRevision=first["revision"])

    assert (list_ids(first), first["hasMore"]) == ([str(green_session.id), str(round_.id)], True)
    assert (list_ids(second), second["hasMore"]) == ([str(putt.id), deleted_id], False)


def test_page_includes_a_parent_that_was_edited_after_its_putts(client, putt):
    client.put(f"/sessions/{putt.session_id}", build_session_payload(note="edited"))

    assert list_ids(get_page(client, limit=1)) == [str(putt.session_id), str(putt.id)]


def test_session_deletion_yields_a_tombstone_for_each_record(client, green_session):
    putt = PuttFactory(session=green_session)
    round_ = RoundFactory(session=green_session)

    client.delete(f"/sessions/{green_session.id}")

    assert get_page(client, sinceRevision=round_.revision)["tombstones"] == [
        {"type": "session", "id": str(green_session.id)},
        {"type": "putt", "id": str(putt.id)},
        {"type": "round", "id": str(round_.id)},
    ]


def test_page_excludes_writes_after_the_request_read_the_revision(user, session):
    request_user = User.objects.get(id=user.id)
    PuttFactory(session=session)

    page = get_change_page(user=request_user, since_revision=0, limit=10)

    assert (page.putts, page.revision) == ([], session.revision)


def test_cursor_ahead_of_the_server_restarts_the_feed(client, session):
    assert list_ids(get_page(client, sinceRevision=10**30)) == [str(session.id)]


@pytest.mark.parametrize(
    "query", [{"sinceRevision": -1}, {"sinceRevision": "\0"}, {"limit": 0}, {"limit": 501}]
)
def test_refuses_an_invalid_parameter(client, query):
    assert get_invalid_fields(client.get("/changes", query)) == list(query)


def test_query_count_does_not_grow_with_page_size(client, user):
    for _ in range(10):
        session = SessionFactory(user=user, kind="green")
        PuttFactory(session=session)
        HoleFactory(round__session=session)

    def count_queries(limit):
        with CaptureQueriesContext(connection) as queries:
            assert len(list_ids(get_page(client, limit=limit))) == limit
        return len(queries)

    assert count_queries(30) == count_queries(3)


def test_reader_misses_nothing_under_concurrent_writers(http_client, client, session):
    def put_record(index):
        record_id = str(uuid4())
        if index % 2:
            http_client.put(f"/putts/{record_id}", json=build_putt_payload(session.id))
        else:
            http_client.put(f"/sessions/{record_id}", json=build_session_payload())
        return record_id

    received_ids = []
    cursor = session.revision
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(put_record, index) for index in range(120)]
        is_last_page = False
        while not is_last_page:
            are_writes_done = all(write.done() for write in writes)
            page = get_page(client, sinceRevision=cursor, limit=20)
            received_ids += list_ids(page)
            cursor = page["revision"]
            is_last_page = are_writes_done and not page["hasMore"]

    assert sorted(received_ids) == sorted(write.result() for write in writes)
