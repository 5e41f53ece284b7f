import os
import runpy
import ssl
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.tests.helpers import PRODUCTION_VARIABLES, run_command

REQUIRED_NAMES = sorted(PRODUCTION_VARIABLES.keys() - {"DJANGO_SETTINGS_MODULE", "S3_ENDPOINT_URL"})


def load_settings(**overrides):
    with patch.dict(os.environ, {**PRODUCTION_VARIABLES, **overrides}):
        return runpy.run_module("config.settings.production")


def test_deployment_check_is_clean():
    result = run_command(["check", "--deploy", "--fail-level=DEBUG"], PRODUCTION_VARIABLES)

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *[(name, "") for name in REQUIRED_NAMES],
        ("SECRET_KEY", "short"),
        ("EMAIL_URL", "consolemail://"),
    ],
)
def test_refuses_a_missing_or_unsafe_variable(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: value})


def test_installs_no_development_app():
    assert not {"dev", "corsheaders"} & set(load_settings()["INSTALLED_APPS"])


def test_mail_times_out_before_the_app_does():
    assert load_settings()["EMAIL_TIMEOUT"] < 15


def test_broker_verifies_the_redis_certificate():
    settings = load_settings(REDIS_URL="rediss://redis.invalid")

    assert settings["CELERY_BROKER_USE_SSL"] == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
