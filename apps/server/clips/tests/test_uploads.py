from uuid import uuid4

import pytest

from clips.models import Clip
from clips.tests.helpers import send_chunk, upload_clip
from common.tests.clients import get_error, get_invalid_fields
from practice.tests.factories import PuttFactory


def test_reports_offset_and_completion(client, putt, count_stored_files):
    replies = [send_chunk(client, putt.id, *bounds).json() for bounds in [(0, 60), (60, 100)]]

    assert replies == [{"offset": 60, "isComplete": False}, {"offset": 100, "isComplete": True}]
    assert count_stored_files() == 2


@pytest.mark.parametrize("offset", [80, 100])
def test_repeated_chunk_gets_the_current_offset(client, putt, count_stored_files, offset):
    send_chunk(client, putt.id, 0, 40)
    send_chunk(client, putt.id, 40, offset)

    response = send_chunk(client, putt.id, 0, 40)

    assert response.json() == {"offset": offset, "isComplete": offset == 100}
    assert count_stored_files() == 2


@pytest.mark.parametrize("start", [39, 41])
def test_chunk_at_another_offset_gets_409(client, putt, count_stored_files, start):
    send_chunk(client, putt.id, 0, 40)

    response = send_chunk(client, putt.id, start, 100)

    assert get_error(response) == (409, "offset_mismatch")
    assert response.json()["offset"] == 40
    assert count_stored_files() == 1


def test_upload_must_start_at_offset_0(client, putt):
    assert send_chunk(client, putt.id, 40, 100).json()["offset"] == 0
    assert not Clip.objects.exists()


def test_completion_publishes_the_clip_key_without_changing_updated_at(client, putt):
    send_chunk(client, putt.id, 0, 60)
    page = client.get("/changes").json()

    send_chunk(client, putt.id, 60, 100)

    next_page = client.get("/changes", {"sinceRevision": page["revision"]}).json()
    assert page["putts"][0]["clipRemoteKey"] is None
    assert next_page["putts"] == [{**page["putts"][0], "clipRemoteKey": f"{putt.id}.mp4"}]


def test_clip_needs_an_uploaded_putt(client):
    assert get_error(send_chunk(client, uuid4(), 0, 100)) == (404, "not_found")


def test_session_deletion_ends_an_upload(client, putt):
    send_chunk(client, putt.id, 0, 60)
    client.delete(f"/sessions/{putt.session_id}")

    assert get_error(send_chunk(client, putt.id, 60, 100)) == (410, "record_deleted")


@pytest.mark.parametrize(
    "content_range",
    ["", "bytes 0-3/*", "bytes 3-0/4", "bytes 0-3/3", "bytes 0-4/5", "bytes 0-3/10000"],
    ids=["missing", "no total", "reversed", "past the total", "longer than body", "tiny chunk"],
)
def test_refuses_an_invalid_content_range(client, putt, content_range):
    response = client.put(
        f"/clips/{putt.id}.mp4",
        b"clip",
        content_type="video/mp4",
        headers={"Content-Range": content_range},
    )

    assert get_invalid_fields(response) == ["Content-Range"]
    assert not Clip.objects.exists()


def test_total_cannot_change(client, putt):
    send_chunk(client, putt.id, 0, 40)

    assert get_invalid_fields(send_chunk(client, putt.id, 40, 80, total=80)) == ["Content-Range"]


def test_refuses_a_clip_over_100_mb_at_its_first_chunk(client, putt):
    response = send_chunk(client, putt.id, 0, 100, total=100 * 1024 * 1024 + 1)

    assert get_error(response) == (413, "payload_too_large")


def test_quota_counts_the_full_size_of_unfinished_uploads(client, putt, settings):
    settings.CLIP_QUOTA_BYTES = 199
    send_chunk(client, PuttFactory(session=putt.session).id, 0, 10)

    assert get_error(send_chunk(client, putt.id, 0, 10)) == (413, "quota_exceeded")


def test_quota_excludes_deleted_clips_and_other_users(client, putt, settings):
    settings.CLIP_QUOTA_BYTES = 100
    upload_clip(PuttFactory())
    client.delete(f"/putts/{upload_clip(PuttFactory(session=putt.session)).putt_id}")

    assert send_chunk(client, putt.id, 0, 100).status_code == 200
