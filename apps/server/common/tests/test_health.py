from django.db import OperationalError, connection

from common.tests.clients import get_error


def test_reports_ok_when_the_database_answers(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_reports_503_when_the_database_fails(anonymous_client):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
