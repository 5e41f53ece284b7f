from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest
from django.core.files.storage import default_storage
from django.db import DatabaseError
from django.utils import timezone

from clips import tasks
from clips.models import Chunk, Clip
from clips.tests.helpers import send_chunk, upload_clip
from practice.tests.factories import PuttFactory


def set_idle_time(clip, idle_time):
    Clip.objects.filter(id=clip.id).update(updated_at=timezone.now() - idle_time)


@pytest.mark.parametrize("path", ["/sessions/{putt.session_id}", "/putts/{putt.id}"])
def test_deletion_removes_only_its_own_clip(
    client, user, putt, count_stored_files, django_capture_on_commit_callbacks, path
):
    kept_clip = upload_clip(PuttFactory(session__user=user))
    send_chunk(client, putt.id, 0, 60)
    send_chunk(client, putt.id, 60, 100)

    with django_capture_on_commit_callbacks(execute=True):
        client.delete(path.format(putt=putt))

    assert (Clip.objects.get(), count_stored_files()) == (kept_clip, 1)


@pytest.mark.parametrize("failing_object", [Chunk, default_storage], ids=["row", "file"])
def test_removes_a_clip_whose_first_write_failed(putt, count_stored_files, failing_object):
    with (
        patch.object(failing_object, "save", side_effect=DatabaseError),
        pytest.raises(DatabaseError),
    ):
        upload_clip(putt)
    putt.delete()

    tasks.delete_orphaned_clips()

    assert (Clip.objects.count(), count_stored_files()) == (0, 0)


def test_storage_error_on_one_clip_does_not_block_the_others(session):
    for putt in PuttFactory.create_batch(2, session=session):
        upload_clip(putt)
    session.delete()

    with patch.object(
        default_storage, "listdir", wraps=default_storage.listdir, side_effect=[OSError, DEFAULT]
    ):
        tasks.delete_orphaned_clips()

    assert Clip.objects.count() == 1


@pytest.mark.parametrize(
    ("total", "idle_days", "expected_count"), [(200, 8, 0), (200, 6, 1), (100, 8, 1)]
)
def test_discards_only_unfinished_uploads_idle_for_a_week(putt, total, idle_days, expected_count):
    set_idle_time(upload_clip(putt, total=total), timedelta(days=idle_days))

    tasks.discard_abandoned_uploads()
    tasks.delete_orphaned_clips()

    assert Clip.objects.count() == expected_count


def test_discarded_upload_restarts_at_offset_0(client, putt, count_stored_files):
    set_idle_time(upload_clip(putt, bytes(40), total=100), timedelta(days=8))
    tasks.discard_abandoned_uploads()

    assert send_chunk(client, putt.id, 40, 100).json()["offset"] == 0

    send_chunk(client, putt.id, 0, 100)
    tasks.delete_orphaned_clips()

    assert (Clip.objects.get().is_complete, count_stored_files()) == (True, 1)
