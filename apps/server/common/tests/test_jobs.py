from io import StringIO
from unittest.mock import patch

import pytest
from celery import Task
from django.core.management import call_command
from kombu.exceptions import OperationalError

from accounts.models import User
from clips.models import Clip
from clips.tests.helpers import list_files, upload_clip
from config import celery_app


def test_every_task_is_scheduled(settings):
    celery_app.loader.import_default_modules()

    task_names = {name for name in celery_app.tasks if not name.startswith("celery.")}

    assert task_names == set(settings.CELERY_BEAT_SCHEDULE)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("path", "expected_user_count"), [("/sessions/{id}", 1), ("/account", 0)])
def test_scheduled_jobs_finish_a_deletion_after_a_broker_outage(
    client, putt, clip_directory, path, expected_user_count
):
    upload_clip(putt)

    with patch.object(Task, "apply_async", side_effect=OperationalError):
        response = client.delete(path.format(id=putt.session_id))

    assert response.status_code == 204
    assert len(list_files(clip_directory)) == 1

    call_command("run_jobs", stdout=StringIO())
    call_command("run_jobs", stdout=StringIO())

    assert list_files(clip_directory) == []
    assert not Clip.objects.exists()
    assert User.objects.count() == expected_user_count
