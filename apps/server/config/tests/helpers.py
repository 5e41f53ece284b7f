import os
import subprocess
import sys

from django.conf import settings

# Valid values that the settings tests parse but never connect to.
PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-0123456789",
    "ALLOWED_HOSTS": "127.0.0.1",
    "TRUSTED_PROXY_COUNT": "1",
    "DATABASE_URL": "postgres://database.invalid/holeward",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "EMAIL_FROM": "Holeward <no-reply@holeward.test>",
    "S3_BUCKET": "clips",
    "S3_ACCESS_KEY_ID": "dummy",
    "S3_SECRET_ACCESS_KEY": "dummy",
    "S3_REGION": "us-east-1",
    "S3_ENDPOINT_URL": "http://s3.invalid",
}


def run_command(arguments, variables):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
    )
