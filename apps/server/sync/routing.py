from typing import Any

from channels.routing import URLRouter
from django.urls import path, re_path

from sync.consumers import UnknownPathConsumer, UpdatesConsumer

# Django's stubs type `path` for HTTP views only.
routes: list[Any] = [
    path("updates", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]

websocket_router = URLRouter(routes)
