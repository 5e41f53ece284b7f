import json
from contextlib import closing
from http.client import HTTPConnection
from uuid import UUID

import pytest

from common.tests.clients import get_error, get_invalid_fields
from dev.processes import LOOPBACK_HOST

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("path", "content_length"),
    [(f"/sessions/{UUID(int=1)}", MEGABYTE + 1), (f"/clips/{UUID(int=1)}.mp4", 2 * MEGABYTE + 1)],
)
def test_refuses_an_oversize_body_before_any_of_it_is_sent(server_port, path, content_length):
    with closing(HTTPConnection(LOOPBACK_HOST, server_port, timeout=60)) as connection:
        connection.request("PUT", path, headers={"Content-Length": content_length})
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "payload_too_large")


def test_accepts_json_at_the_limit(http_client):
    body = b'{"units": "imperial"}'.ljust(MEGABYTE)

    response = http_client.patch("/account", body, headers={"Content-Type": "application/json"})

    assert response.json()["units"] == "imperial"


def test_accepts_a_chunk_at_the_limit(http_client, putt):
    chunk = bytes(2 * MEGABYTE)

    response = http_client.put_chunk(f"/clips/{putt.id}.mp4", chunk, start=0, total=len(chunk))

    assert response.json() == {"offset": len(chunk), "isComplete": True}


def test_refuses_a_body_of_undeclared_length(http_client):
    response = http_client.patch("/account", iter([b'{"units": "imperial"}']))

    assert get_error(response) == (411, "length_required")


def test_refuses_a_malformed_content_type(http_client):
    headers = {"Content-Type": "application/json; name*=unknown'en'%41"}

    assert get_invalid_fields(http_client.patch("/account", b"{}", headers=headers)) == list(
        headers
    )
