"""Every authenticated endpoint, called anonymously, by the owner and by another user."""

import pytest
import yaml
from django.conf import settings

from accounts.models import User
from accounts.tokens import issue_credentials
from clips.tests.helpers import upload_clip
from common.tests.clients import build_client, get_error
from dev.payloads import build_putt_payload, build_round_payload, build_session_payload
from practice.tests.factories import RoundFactory

# (method, path, status for the owner, status for another user)
ENDPOINTS = [
    ("get", "/account", 200, 200),
    ("patch", "/account", 200, 200),
    ("delete", "/account", 204, 204),
    ("put", "/sessions/{id}", 200, 404),
    ("delete", "/sessions/{id}", 204, 404),
    ("put", "/putts/{id}", 200, 404),
    ("delete", "/putts/{id}", 204, 404),
    ("put", "/rounds/{id}", 200, 404),
    ("put", "/clips/{key}", 200, 404),
    ("get", "/clips/{key}", 200, 404),
    ("get", "/changes", 200, 200),
    ("get", "/coaching", 200, 200),
]
OPERATIONS = [(method, path) for method, path, *_ in ENDPOINTS]


@pytest.fixture
def send_request(session, green_session, putt):
    """Returns a function that sends a valid request about the records of `user`."""
    round_ = RoundFactory(session=green_session)
    upload_clip(putt, b"clip")
    chunk = {
        "data": b"clip",
        "content_type": "application/octet-stream",
        "headers": {"Content-Range": "bytes 0-3/4"},
    }
    arguments_by_path = {
        "/account": (None, {"data": {"units": "imperial"}}),
        "/sessions/{id}": (session.id, {"data": build_session_payload()}),
        "/putts/{id}": (putt.id, {"data": build_putt_payload(session.id)}),
        "/rounds/{id}": (round_.id, {"data": build_round_payload(green_session.id)}),
        "/clips/{key}": (putt.id, chunk),
    }

    def send(client, method, path):
        record_id, options = arguments_by_path.get(path, (None, {}))
        url = path.format(id=record_id, key=f"{record_id}.mp4")
        return getattr(client, method)(url, **(options if method in ("put", "patch") else {}))

    return send


def test_table_covers_every_authenticated_operation():
    schema = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())

    authenticated_operations = {
        (method, path)
        for path, operations in schema["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    }

    assert authenticated_operations == set(OPERATIONS)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_anonymous_request_gets_401(send_request, anonymous_client, method, path):
    response = send_request(anonymous_client, method, path)

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_deleted_account_gets_401(send_request, client, user, method, path):
    User.objects.filter(id=user.id).update(is_active=False)

    assert get_error(send_request(client, method, path)) == (401, "account_deleted")


@pytest.mark.parametrize(("method", "path", "expected"), [row[:3] for row in ENDPOINTS])
def test_owner_has_access(send_request, client, method, path, expected):
    assert send_request(client, method, path).status_code == expected


@pytest.mark.parametrize(("method", "path", "expected"), [(*row[:2], row[3]) for row in ENDPOINTS])
def test_another_user_reads_and_changes_nothing(
    send_request, client, other_client, user, method, path, expected
):
    def get_owner_state():
        return client.get("/account").json(), client.get("/changes").json()

    initial_state = get_owner_state()

    response = send_request(other_client, method, path)

    assert response.status_code == expected
    assert str(user.id).encode() not in response.content
    assert get_owner_state() == initial_state


def test_refresh_token_is_not_accepted_as_access_token(user):
    client = build_client(issue_credentials(user=user).refresh)

    assert get_error(client.get("/account")) == (401, "invalid_token")
