"""The commands and settings that `npm run dev` uses."""

import os
import socket
import sys

import pytest

from common.tests.clients import connect_websocket
from common.tests.servers import run_smtp_server
from config.tests.helpers import run_command
from dev.database import build_database_url, create_database_if_missing, drop_database
from dev.http_client import HttpClient
from dev.processes import LOOPBACK_HOST, find_free_port, run_process, wait_for_port
from sync.tests.helpers import receive_close_code

DATABASE_NAME = f"test_holeward_development_{os.getpid()}"
VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings.development",
    "DATABASE_URL": build_database_url(DATABASE_NAME),
}


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def _database():
    run_command(["ensure_database"], VARIABLES).check_returncode()
    yield
    drop_database(DATABASE_NAME)


@pytest.fixture(scope="module")
def development_client(_database, smtp_server, tmp_path_factory):
    run_command(["migrate"], VARIABLES).check_returncode()
    port = find_free_port()
    arguments = [sys.executable, "manage.py", "runserver", "--noreload", f"{LOOPBACK_HOST}:{port}"]
    log_path = tmp_path_factory.mktemp("development") / "server.log"
    with run_process(arguments, {**VARIABLES, "EMAIL_URL": smtp_server.url}, log_path):
        wait_for_port(port)
        with HttpClient(f"http://{LOOPBACK_HOST}:{port}") as client:
            yield client


@pytest.mark.usefixtures("_database")
def test_existing_database_is_kept():
    assert create_database_if_missing(DATABASE_NAME) is False


def test_ensure_database_fails_with_one_line_without_postgresql():
    with socket.socket() as refusing_socket:
        refusing_socket.bind((LOOPBACK_HOST, 0))
        url = f"postgres://{LOOPBACK_HOST}:{refusing_socket.getsockname()[1]}/holeward"

        result = run_command(["ensure_database"], {**VARIABLES, "DATABASE_URL": url})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "Check that PostgreSQL is running" in line


def test_accepts_a_lan_host_header(development_client):
    response = development_client.get("/health", headers={"Host": "192.0.2.10:8000"})

    assert response.json() == {"status": "ok"}


def test_sends_mail_to_email_url(development_client, smtp_server):
    development_client.post("/auth/code", json={"email": "mina@holeward.test"})

    assert smtp_server.inbox[-1]["To"] == "mina@holeward.test"


def test_serves_the_websocket(development_client):
    with connect_websocket(development_client.base_url) as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:51234", True),
        ("http://localhost.other.test", False),
    ],
)
def test_allows_cors_only_from_loopback_origins(development_client, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "PUT"}

    response = development_client.options("/account", headers=headers)

    allowed_headers = set(response.headers.get("Access-Control-Allow-Headers", "").split(", "))
    assert (allowed_headers >= {"authorization", "content-range", "range"}) is is_allowed
