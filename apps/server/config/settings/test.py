"""Settings for pytest. Only DATABASE_URL selects an external service."""

import os

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS
from config.settings.environment import build_databases, env

SECRET_KEY = "django-insecure-holeward-test-suite-key"  # noqa: S105
ALLOWED_HOSTS = ["127.0.0.1"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

DATABASE_URL: str = env.str("DATABASE_URL", "postgres:///holeward")
DATABASES = build_databases(DATABASE_URL)
# The process id lets several checkouts run their tests on one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"test_holeward_{os.getpid()}"}

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
