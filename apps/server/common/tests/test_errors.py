import json
import zlib
from unittest.mock import patch
from uuid import uuid4

import pytest

from common.tests.clients import get_error, get_invalid_fields
from dev.payloads import build_putt_payload, build_replay_payload


@pytest.mark.parametrize(
    "path", ["/unknown", "/account/", "/sessions/1", "/sessions/%00", "/clips/..%2Fsecret.mp4"]
)
def test_unknown_path_gets_json_404_and_no_redirect(client, path):
    assert get_error(client.put(path, {})) == (404, "not_found")


def test_unsupported_method_gets_405(client):
    assert get_error(client.post("/account", {})) == (405, "method_not_allowed")


def test_form_body_gets_415(client):
    response = client.patch("/account", {"units": "metric"}, format="multipart")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"units": NaN}', b"[" * 100_000, b"1" * 5000],
    ids=["truncated", "not UTF-8", "NaN", "deeply nested", "huge integer"],
)
def test_malformed_json_gets_400(client, body):
    response = client.patch("/account", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_charset_parameter_cannot_select_a_decompressor(client):
    response = client.generic(
        "PATCH", "/account", zlib.compress(b"{}"), content_type="application/json; charset=zlib"
    )

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("body", ["[]", "null", '"text"'])
def test_json_that_is_not_an_object_is_reported_as_body(client, body):
    response = client.patch("/account", body, content_type="application/json")

    assert get_invalid_fields(response) == ["body"]


def test_message_can_quote_a_lone_surrogate(client):
    body = json.dumps({"units": "\ud800"})

    response = client.patch("/account", body, content_type="application/json")

    assert get_invalid_fields(response) == ["units"]


def test_reports_at_most_20_fields(client, session):
    payload = build_putt_payload(session.id, replay=build_replay_payload(ballPath=[{}] * 100))

    assert len(get_invalid_fields(client.put(f"/putts/{uuid4()}", payload))) == 20


def test_unknown_host_gets_json_400(client):
    response = client.get("/account", headers={"Host": "other.test"})

    assert get_error(response) == (400, "bad_request")


def test_unexpected_exception_gets_json_500_without_details(client):
    client.raise_request_exception = False

    with patch("sync.views.get_change_page", side_effect=RuntimeError("internal detail")):
        response = client.get("/changes")

    assert get_error(response) == (500, "server_error")
    assert b"internal detail" not in response.content
