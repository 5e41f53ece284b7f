"""Sends valid and invalid requests, generated from openapi.yaml, to a local server."""

import pytest
import schemathesis
from django.conf import settings
from rest_framework.throttling import ScopedRateThrottle
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from practice.tests.factories import PuttFactory

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "suppress-health-check": ["all"],
        "generation": {"mode": "all", "max-examples": 20, "database": "none"},
        "phases": {"coverage": {"enabled": False}},
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)


@pytest.fixture(autouse=True)
def _disable_throttles(monkeypatch):
    for scope in ScopedRateThrottle.THROTTLE_RATES:
        monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, scope, None)


@pytest.fixture
def green_putt(green_session):
    return PuttFactory(session=green_session)


@schema.parametrize()
def test_response_is_no_server_error_and_matches_the_schema(case, http_client, green_putt):
    # With generated ids, every request would end at the 404 for a missing parent.
    if isinstance(case.body, dict) and isinstance(case.body.get("sessionId"), str):
        case.body["sessionId"] = str(green_putt.session_id)
    if "key" in case.path_parameters:
        case.path_parameters["key"] = f"{green_putt.id}.mp4"

    case.call_and_validate(
        base_url=http_client.base_url,
        headers={"Authorization": http_client.headers["Authorization"]},
        checks=[not_a_server_error, response_schema_conformance],
    )
