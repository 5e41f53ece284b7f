"""Builders for the settings that come from environment variables."""

import os
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def require_variable(name: str) -> str:
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def build_databases(url: str) -> dict[str, Any]:
    database = env.db_url_config(url)
    database["OPTIONS"] = {
        "connect_timeout": 5,
        # ASGI runs each request in a new thread, so only a pool can reuse connections.
        "pool": {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", 10), "timeout": 10},
        **database.get("OPTIONS", {}),
    }
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}
