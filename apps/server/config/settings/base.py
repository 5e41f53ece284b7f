"""Settings that every environment shares."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from config.settings.environment import env

BASE_DIR = Path(__file__).resolve().parents[2]
MEGABYTE = 1024 * 1024

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "common",
    "accounts",
    "practice",
    "clips",
    "sync",
    "coaching",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
EMAIL_TIMEOUT = 10

DATA_UPLOAD_MAX_MEMORY_SIZE = 1 * MEGABYTE
MAX_CHUNK_BYTES = 2 * MEGABYTE
MAX_CLIP_BYTES = 100 * MEGABYTE
CLIP_QUOTA_BYTES: int = env.int("CLIP_QUOTA_MB", 20 * 1024) * MEGABYTE

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["common.negotiation.Utf8JsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handlers.handle_api_exception",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {"code_request": "30/hour", "code_verification": "100/hour"},
    # With the default of None, a client chooses its own throttle key through X-Forwarded-For.
    "NUM_PROXIES": 0,
    # Validation messages quote their input, and a lone surrogate has no UTF-8 encoding.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Holeward API",
    "DESCRIPTION": "Accounts, record sync, clip storage and coaching. See docs/server.md.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "common.schema.get_docstring_exclusions",
    # Without the default hook, enums stay inline and need no unique names.
    "POSTPROCESSING_HOOKS": [],
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": timedelta(minutes=15)}
    for task_name in [
        "accounts.tasks.delete_expired_credentials",
        "clips.tasks.discard_abandoned_uploads",
        "clips.tasks.delete_orphaned_clips",
        "accounts.tasks.purge_deleted_accounts",
    ]
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
