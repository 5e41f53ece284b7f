"""Builders for the settings that come from environment variables."""

from typing import Any

import environ

env = environ.Env()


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
