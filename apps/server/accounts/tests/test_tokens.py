from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tokens import issue_credentials
from common.tests.clients import build_client, get_error


@pytest.fixture
def credentials(user):
    return issue_credentials(user=user)


def post_refresh(token):
    return build_client().post("/auth/refresh", {"refresh": token})


def post_logout(token):
    return build_client().post("/auth/logout", {"refresh": token})


def test_access_token_expires_after_15_minutes(client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert get_error(client.get("/account")) == (401, "invalid_token")


def test_refresh_works_after_months_without_use(credentials, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=200))

    access = post_refresh(credentials.refresh).json()["access"]

    assert build_client(access).get("/account").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_reply(credentials):
    post_refresh(credentials.refresh)

    assert post_refresh(credentials.refresh).status_code == 200


def test_refresh_token_expires_after_a_year(credentials, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=365))

    assert get_error(post_refresh(credentials.refresh)) == (401, "invalid_token")


def test_refresh_refuses_an_access_token(credentials):
    assert get_error(post_refresh(credentials.access)) == (401, "invalid_token")


def test_refresh_refuses_a_token_with_a_wrong_signature(credentials):
    token = f"{credentials.refresh.rpartition('.')[0]}.{credentials.access.rpartition('.')[2]}"

    assert get_error(post_refresh(token)) == (401, "invalid_token")


def test_logout_revokes_only_that_device(user, credentials):
    other_credentials = issue_credentials(user=user)

    post_logout(credentials.refresh)

    assert get_error(post_refresh(credentials.refresh)) == (401, "invalid_token")
    assert post_refresh(other_credentials.refresh).status_code == 200


def test_logout_succeeds_for_a_revoked_or_invalid_token(credentials):
    tokens = [credentials.refresh, credentials.refresh, "invalid"]

    assert [post_logout(token).status_code for token in tokens] == [204, 204, 204]


def test_malformed_authorization_header_is_an_invalid_token():
    assert get_error(build_client("two words").get("/account")) == (401, "invalid_token")
