import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# Loads the app registry, which the imports below need.
django_application = get_asgi_application()

from common.body_headers import BodyHeadersMiddleware  # noqa: E402
from sync.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyHeadersMiddleware(django_application), "websocket": websocket_router}
)
