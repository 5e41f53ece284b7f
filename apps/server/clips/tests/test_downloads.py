from unittest.mock import patch

import pytest
from django.db import DatabaseError, connection

from clips.models import Chunk
from clips.tests.helpers import CONTENT, send_chunk, upload_clip
from common.tests.clients import get_error, run_concurrently
from dev.processes import wait_until


def test_serves_whole_clips_and_ranges_across_chunks(client, http_client, putt, count_stored_files):
    for bounds in [(0, 40), (40, 80), (80, 100)]:
        send_chunk(client, putt.id, *bounds)
    path = f"/clips/{putt.id}.mp4"

    whole = http_client.get(path)
    partial = http_client.get(path, headers={"Range": "bytes=39-80"})

    assert (whole.status_code, whole.content) == (200, CONTENT)
    assert (partial.status_code, partial.content) == (206, CONTENT[39:81])


def test_chunk_can_be_resent_after_a_crash_between_file_and_row(
    client, http_client, putt, count_stored_files
):
    with patch.object(Chunk, "save", side_effect=DatabaseError), pytest.raises(DatabaseError):
        upload_clip(putt, bytes(50), total=100)

    send_chunk(client, putt.id, 0, 100)

    assert http_client.get(f"/clips/{putt.id}.mp4").content == CONTENT


def test_concurrent_copies_of_a_chunk_are_stored_once(http_client, putt, count_stored_files):
    path = f"/clips/{putt.id}.mp4"

    responses = run_concurrently(
        lambda: http_client.put_chunk(path, CONTENT, start=0, total=100), 4
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert (count_stored_files(), http_client.get(path).content) == (1, CONTENT)


def test_answers_the_probe_of_a_video_player(client, putt):
    upload_clip(putt)

    response = client.get(
        f"/clips/{putt.id}.mp4", headers={"Range": "bytes=0-1", "Accept": "video/*"}
    )

    expected_headers = {
        "Content-Type": "video/mp4",
        "Content-Length": "2",
        "Content-Range": "bytes 0-1/100",
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
    assert response.status_code == 206
    assert dict(response.headers).items() >= expected_headers.items()


def test_range_past_the_end_gets_416(client, putt):
    upload_clip(putt)

    response = client.get(f"/clips/{putt.id}.mp4", headers={"Range": "bytes=100-"})

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == "bytes */100"


def test_unfinished_clip_gets_404(client, putt):
    upload_clip(putt, total=200)

    assert get_error(client.get(f"/clips/{putt.id}.mp4")) == (404, "not_found")


def test_deleted_clip_gets_404_before_its_files_are_removed(client, putt):
    upload_clip(putt)
    client.delete(f"/putts/{putt.id}")

    assert get_error(client.get(f"/clips/{putt.id}.mp4")) == (404, "not_found")


def test_stalled_download_holds_no_database_connection(http_client, putt, settings):
    path = f"/clips/{putt.id}.mp4"
    chunk = bytes(settings.MAX_CHUNK_BYTES)
    # More than the socket buffers hold, so the server is still sending.
    total = 12 * len(chunk)
    for start in range(0, total, len(chunk)):
        http_client.put_chunk(path, chunk, start=start, total=total)
    connection.close()

    def is_pool_idle():
        statistics = connection.pool.get_stats()
        return statistics["pool_available"] == statistics["pool_size"]

    with http_client.get(path, stream=True) as response:
        wait_until(is_pool_idle, "the download to release its connection", timeout=20)

        assert len(response.content) == total
