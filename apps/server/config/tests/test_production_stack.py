"""Two servers and a worker with the production settings, on Redis, SMTP and an S3 API."""

import re
import sys
import time
from contextlib import ExitStack, contextmanager
from types import SimpleNamespace
from uuid import uuid4

import pytest
from django.db import connection

from accounts.models import User
from common.tests.clients import connect_websocket
from common.tests.servers import run_smtp_server
from config.tests.helpers import PRODUCTION_VARIABLES
from dev.database import build_database_url
from dev.http_client import HttpClient
from dev.payloads import build_putt_payload, build_session_payload
from dev.processes import (
    LOOPBACK_HOST,
    find_free_port,
    run_process,
    run_server,
    wait_for_port,
    wait_until,
)
from sync.tests.helpers import receive_close_code, receive_json

pytestmark = [pytest.mark.redis, pytest.mark.django_db(transaction=True)]

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=config"]
WORKER_COMMAND = [*CELERY_COMMAND, "worker", "--pool=solo"]
# Enqueues the job as the next tick of Celery beat would.
PURGE_COMMAND = [*CELERY_COMMAND, "call", "accounts.tasks.purge_deleted_accounts"]


@contextmanager
def run_redis(port, log_path):
    arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    with run_process(arguments, {}, log_path):
        wait_for_port(port)
        yield


@pytest.fixture(scope="module")
def deployment(django_db_setup, s3_server, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("deployment") / "processes.log"
    redis_port = find_free_port()
    with ExitStack() as redis_stack, ExitStack() as stack:
        redis_stack.enter_context(run_redis(redis_port, log_path))
        smtp_server = stack.enter_context(run_smtp_server())
        variables = {
            **PRODUCTION_VARIABLES,
            "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
            "EMAIL_URL": smtp_server.url,
            "S3_ENDPOINT_URL": s3_server.storage_options["endpoint_url"],
        }
        stack.enter_context(run_process(WORKER_COMMAND, variables, log_path))

        @contextmanager
        def stop_redis():
            redis_stack.close()
            try:
                yield
            finally:
                redis_stack.enter_context(run_redis(redis_port, log_path))

        yield SimpleNamespace(
            urls=[stack.enter_context(run_server(variables, log_path)).url for _ in range(2)],
            variables=variables,
            inbox=smtp_server.inbox,
            log_path=log_path,
            stop_redis=stop_redis,
        )


def build_proxied_client(url, access_token=None):
    client = HttpClient(url, access_token)
    client.headers.update({"X-Forwarded-Proto": "https", "Connection": "close"})
    return client


@pytest.fixture
def account(deployment, s3_bucket):
    """Signs in and uploads a putt and its clip, alternating between the two servers."""
    first, second = map(build_proxied_client, deployment.urls)
    email = "mina@holeward.test"
    first.post("/auth/code", json={"email": email}).raise_for_status()
    code = re.search(r"\d{6}", deployment.inbox[-1]["Subject"])[0]
    credentials = second.post("/auth/verify", json={"email": email, "code": code}).json()

    first, second = (build_proxied_client(url, credentials["access"]) for url in deployment.urls)
    session_id, putt_id = uuid4(), uuid4()
    first.put(f"/sessions/{session_id}", json=build_session_payload()).raise_for_status()
    second.put(f"/putts/{putt_id}", json=build_putt_payload(session_id)).raise_for_status()
    first.put_chunk(f"/clips/{putt_id}.mp4", b"first ", start=0, total=12).raise_for_status()
    second.put_chunk(f"/clips/{putt_id}.mp4", b"second", start=6, total=12).raise_for_status()
    return SimpleNamespace(
        client=first, session_id=session_id, putt_id=putt_id, code=code, **credentials
    )


def test_another_process_resumes_an_upload(account):
    assert account.client.get(f"/clips/{account.putt_id}.mp4").content == b"first second"


def test_idle_websocket_receives_a_change_from_another_process(deployment, account):
    subprotocols = ["bearer", account.access]
    with connect_websocket(deployment.urls[1], subprotocols=subprotocols) as websocket:
        revision = receive_json(websocket)["revision"]
        # Longer than the default socket timeout of redis-py, which is 5 s.
        time.sleep(6)

        account.client.put(f"/sessions/{uuid4()}", json=build_session_payload())
        assert receive_json(websocket)["revision"] == revision + 1

        account.client.delete("/account")
        assert receive_close_code(websocket) == 4401
    wait_until(lambda: not User.objects.exists(), "the worker to purge the account")


def test_worker_deletes_the_clips_of_a_deleted_session(account, s3_bucket):
    account.client.delete(f"/sessions/{account.session_id}")

    wait_until(lambda: not User.objects.get().clip_set.exists(), "the worker to delete the clip")

    assert list(s3_bucket.objects.all()) == []


def test_processes_share_the_throttle_of_a_client_address(deployment):
    statuses = [
        build_proxied_client(deployment.urls[index % 2])
        .post("/auth/code", json={}, headers={"X-Forwarded-For": f"192.0.2.{index}, 192.0.2.200"})
        .status_code
        for index in range(31)
    ]

    assert statuses == [400] * 30 + [429]


def test_deletion_during_a_redis_outage_is_finished_later(deployment, account, s3_bucket):
    with deployment.stop_redis():
        # The app abandons a request after 15 s.
        assert account.client.delete("/account", timeout=15).status_code == 204
    assert len(list(s3_bucket.objects.all())) == 2

    with run_process(PURGE_COMMAND, deployment.variables, deployment.log_path):
        wait_until(lambda: not User.objects.exists(), "the worker to reconnect and purge")

    assert list(s3_bucket.objects.all()) == []


def test_logs_hold_no_code_or_token(deployment, account):
    account.client.post("/auth/refresh", json={"refresh": account.refresh})
    with connect_websocket(deployment.urls[0], subprotocols=["bearer", account.access]) as socket:
        receive_json(socket)

    log = deployment.log_path.read_text()

    assert "POST /auth/verify" in log
    assert not re.search(rf"\b({account.code}|{account.access}|{account.refresh})\b", log)
