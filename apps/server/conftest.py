import threading

import pytest
import uvicorn
from django.core.cache import cache
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from accounts.tests.factories import UserFactory
from common.tests.clients import build_client
from common.tests.servers import run_s3_server
from config.asgi import application
from dev.http_client import HttpClient, issue_access_token
from dev.processes import LOOPBACK_HOST, find_free_port, wait_until
from practice.tests.factories import PuttFactory, SessionFactory

hypothesis_settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def _reset_throttles():
    cache.clear()


@pytest.fixture(autouse=True)
def clip_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "storage"
    return settings.MEDIA_ROOT


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def session(user):
    return SessionFactory(user=user)


@pytest.fixture
def green_session(user):
    return SessionFactory(user=user, kind="green")


@pytest.fixture
def putt(session):
    return PuttFactory(session=session)


@pytest.fixture
def anonymous_client(db):
    return build_client()


@pytest.fixture
def client(user):
    return build_client(issue_access_token(user))


@pytest.fixture
def other_client(db):
    return build_client(issue_access_token(UserFactory()))


@pytest.fixture(scope="session")
def server_port():
    """Serves the ASGI application from a thread, which shares the tests' settings."""
    port = find_free_port()
    config = uvicorn.Config(application, LOOPBACK_HOST, port, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started, "Uvicorn")
    yield port
    server.should_exit = True
    thread.join()


@pytest.fixture
def server_url(transactional_db, server_port):
    return f"http://{LOOPBACK_HOST}:{server_port}"


@pytest.fixture
def http_client(server_url, user):
    with HttpClient(server_url, issue_access_token(user)) as client:
        yield client


@pytest.fixture(scope="session")
def s3_server():
    with run_s3_server() as server:
        yield server


@pytest.fixture
def s3_bucket(s3_server):
    yield s3_server.bucket
    s3_server.bucket.objects.delete()
