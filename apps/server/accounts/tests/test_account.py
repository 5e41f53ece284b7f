from datetime import timedelta
from io import StringIO
from unittest.mock import patch

import pytest
from django.apps import apps
from django.core.files.storage import FileSystemStorage
from django.core.management import CommandError, call_command
from django.utils import timezone

from accounts import services, tasks
from accounts.errors import AccountDeletedError
from accounts.models import IssuedRefreshToken, SignInChallenge, User
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import request_code, sign_in, verify_code
from clips.tests.helpers import list_files, upload_clip
from common.tests.clients import get_error, get_invalid_fields
from practice.models import Putt
from practice.services import delete_record
from practice.tests.factories import HoleFactory, PuttFactory, SessionFactory


def count_rows():
    return {model: model.objects.count() for model in apps.get_models()}


def create_every_kind_of_row(user):
    sign_in(user.email)
    upload_clip(PuttFactory(session__user=user))
    HoleFactory(round__session__user=user)
    delete_record(Putt, user=user, record_id=PuttFactory(session__user=user).id)


def test_patch_changes_only_the_given_fields(client):
    account = client.get("/account").json()

    client.patch("/account", {"units": "imperial", "region": "kr"})

    assert client.get("/account").json() == {**account, "units": "imperial", "region": "KR"}


def test_patch_ignores_read_only_fields(client):
    account = client.get("/account").json()

    client.patch("/account", {"isPremium": True, "email": "other@holeward.test"})

    assert client.get("/account").json() == account


@pytest.mark.parametrize(
    "fields", [{"units": "cubits"}, {"region": "K"}, {"locale": ""}, {"handedness": None}]
)
def test_patch_refuses_an_invalid_field(client, fields):
    assert get_invalid_fields(client.patch("/account", fields)) == list(fields)


def test_update_does_not_overwrite_a_concurrent_revision(user):
    stale_user = User.objects.get(id=user.id)
    SessionFactory(user=user)

    services.update_account(user=stale_user, units="imperial")

    assert User.objects.get(id=user.id).revision == 1


def test_set_premium_grants_and_revokes(client, user):
    call_command("set_premium", user.email.upper(), stdout=StringIO())
    assert client.get("/account").json()["isPremium"] is True

    call_command("set_premium", user.email, "--revoke", stdout=StringIO())
    assert client.get("/account").json()["isPremium"] is False


def test_set_premium_fails_for_an_unknown_email(db):
    with pytest.raises(CommandError, match="No account"):
        call_command("set_premium", "unknown@holeward.test")


@pytest.mark.parametrize("is_purged", [False, True])
def test_refresh_reports_a_deleted_account(client, user, is_purged):
    refresh = sign_in(user.email)["refresh"]
    client.delete("/account")
    if is_purged:
        tasks.purge_deleted_accounts()

    response = client.post("/auth/refresh", {"refresh": refresh})

    assert get_error(response) == (401, "account_deleted")


def test_write_that_authenticated_before_the_deletion_is_refused(client, putt):
    client.delete("/account")

    with pytest.raises(AccountDeletedError):
        upload_clip(putt)


def test_email_can_sign_up_again_before_the_purge(client, user):
    client.delete("/account")

    new_user_id = sign_in(user.email)["user"]["id"]
    tasks.purge_deleted_accounts()

    assert new_user_id != str(user.id)
    assert str(User.objects.get().id) == new_user_id


def test_purge_removes_every_row_and_file_of_only_that_account(
    client, user, clip_directory, django_capture_on_commit_callbacks
):
    create_every_kind_of_row(UserFactory())
    expected_counts = {**count_rows(), User: 1}
    expected_files = list_files(clip_directory)
    create_every_kind_of_row(user)

    with django_capture_on_commit_callbacks(execute=True):
        client.delete("/account")

    assert count_rows() == expected_counts
    assert list_files(clip_directory) == expected_files


def test_purge_resumes_after_a_storage_error(client, putt, clip_directory):
    upload_clip(putt)
    client.delete("/account")
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        tasks.purge_deleted_accounts()

    tasks.purge_deleted_accounts()

    assert not User.objects.exists()
    assert list_files(clip_directory) == []


def test_cleanup_deletes_expired_codes_and_keeps_active_counters(db, time_machine):
    time_machine.move_to(0, tick=False)
    request_code("expired@holeward.test")
    time_machine.shift(timedelta(minutes=1))
    verify_code("000000", "failed@holeward.test")
    time_machine.shift(timedelta(minutes=14))

    tasks.delete_expired_credentials()

    assert SignInChallenge.objects.get().email == "failed@holeward.test"


def test_cleanup_deletes_only_expired_refresh_tokens(db, time_machine):
    sign_in("expired@holeward.test")
    time_machine.move_to(timezone.now() + timedelta(days=365))
    sign_in("valid@holeward.test")

    tasks.delete_expired_credentials()

    assert IssuedRefreshToken.objects.get().user.email == "valid@holeward.test"
