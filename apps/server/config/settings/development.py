"""Settings for a developer's machine, where PostgreSQL is the only required service."""

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK
from config.settings.environment import build_databases, env

# DEBUG stays off: the app expects JSON errors, and a debug page would show settings to the LAN.
SECRET_KEY = env.str("SECRET_KEY", "django-insecure-holeward-development-key")
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
DATABASE_URL: str = env.str("DATABASE_URL", "postgres:///holeward")
DATABASES = build_databases(DATABASE_URL)

globals().update(env.email_url("EMAIL_URL", "consolemail://"))
DEFAULT_FROM_EMAIL = "Holeward <no-reply@holeward.test>"

STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": env.str("CLIP_DIRECTORY", str(BASE_DIR / ".clips"))},
    },
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

CORS_ALLOWED_ORIGIN_REGEXES = [r"^https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_ALLOW_HEADERS = ["authorization", "content-range", "content-type", "range"]
CORS_EXPOSE_HEADERS = ["accept-ranges", "content-range", "retry-after"]

# A browser test suite signs in many times from one address.
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": {"code_request": "600/minute", "code_verification": "600/minute"},
}
