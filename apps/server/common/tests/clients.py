from concurrent.futures import ThreadPoolExecutor

from rest_framework.test import APIClient
from websockets.sync.client import connect


def build_client(access_token=None):
    client = APIClient()
    client.default_format = "json"
    if access_token:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


def connect_websocket(server_url, path="/updates", **options):
    return connect(server_url.replace("http", "ws") + path, proxy=None, open_timeout=60, **options)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (400, "validation_error"), response.content
    return list(response.json()["fields"])


def run_concurrently(function, count):
    with ThreadPoolExecutor(count) as executor:
        futures = [executor.submit(function) for _ in range(count)]
    return [future.result() for future in futures]
