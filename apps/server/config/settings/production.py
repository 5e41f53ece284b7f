"""Settings for a deployment. Secrets and service addresses have no defaults."""

import ssl

from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK
from config.settings.environment import build_databases, env, require_variable

MIN_SECRET_KEY_LENGTH = 50
REDIS_TIMEOUT_SECONDS = 2

SECRET_KEY = require_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters")

ALLOWED_HOSTS = [host.strip() for host in require_variable("ALLOWED_HOSTS").split(",")]
DATABASES = build_databases(require_variable("DATABASE_URL"))

# Django's console and file backends would write sign-in codes to the logs.
if not require_variable("EMAIL_URL").startswith("smtp"):
    raise ImproperlyConfigured("EMAIL_URL needs the scheme smtp, smtp+tls or smtp+ssl")
globals().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = require_variable("EMAIL_FROM")

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": require_variable("S3_BUCKET"),
            "access_key": require_variable("S3_ACCESS_KEY_ID"),
            "secret_key": require_variable("S3_SECRET_ACCESS_KEY"),
            "region_name": require_variable("S3_REGION"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", "") or None,
            # A chunk is written under its account's lock, so a stalled write must end soon.
            "client_config": Config(
                connect_timeout=3, read_timeout=6, retries={"total_max_attempts": 2}
            ),
        },
    },
}

REDIS_URL = require_variable("REDIS_URL")
REDIS_TIMEOUTS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    },
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # A read timeout would interrupt the blocking read of an idle WebSocket.
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS, "socket_timeout": None}]},
    },
}
CELERY_BROKER_URL = REDIS_URL
# A request does not wait for an unreachable broker: the beat schedule repeats every job.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY = False
if REDIS_URL.startswith("rediss:"):
    # Unlike redis-py, Celery verifies no certificate by default.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}

TRUSTED_PROXY_COUNT = int(require_variable("TRUSTED_PROXY_COUNT"))
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": TRUSTED_PROXY_COUNT}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
