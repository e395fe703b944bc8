"""Production settings. A variable that has no safe default fails at start-up by name."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from redis.exceptions import ConnectionError as RedisConnectionError

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="cordon")

DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "cordon.accounts",
    "cordon.locations",
    "cordon.notifications",
    "cordon.hazards",
    "cordon.escalations",
    "cordon.dashboard",
    "cordon.exports",
    "cordon.sync",
    "cordon.administration",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "cordon.common.middleware.NoStoreMiddleware",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# Transport security. Forwarding headers are trusted only when a proxy is declared.

NUM_PROXIES = env.int("NUM_PROXIES", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_SSL_REDIRECT = not PUBLIC_URL.startswith("http://")
# A load balancer probes each process directly, without TLS.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Services

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
# The queries are short, so JIT compilation and join reordering cost more than they save.
DATABASES["default"].setdefault("OPTIONS", {}).setdefault(
    "options", "-c jit=off -c join_collapse_limit=1 -c random_page_cost=1.1"
)
DATABASES["default"]["OPTIONS"]["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    # When a whole shift reconnects, requests queue for a connection instead of failing.
    "timeout": 120,
}
REQUEST_THREAD_COUNT = DATABASES["default"]["OPTIONS"]["pool"]["max_size"]

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        # Publish/subscribe: one Redis command per group, however many sockets are in it.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            # An idle connection that an outage has dropped fails once, at its next use.
            "hosts": [{"address": REDIS_URL, "retry_on_error": [RedisConnectionError]}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL

PUSH_GATEWAY = "cordon.notifications.push.relay.RelayPushGateway"
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="").rstrip("/")
PUSH_RELAY_TOKEN = env.str("PUSH_RELAY_TOKEN", default="")
IOS_BUNDLE_ID = env.str("IOS_BUNDLE_ID", default="")

_email = env.email_url("EMAIL_URL")
EMAIL_BACKEND = _email["EMAIL_BACKEND"]
EMAIL_HOST = _email["EMAIL_HOST"]
EMAIL_PORT = _email["EMAIL_PORT"] or 25
EMAIL_HOST_USER = _email["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

STORAGES: dict[str, dict[str, Any]]
if _photo_bucket := env.str("PHOTO_S3_BUCKET", default=""):
    # boto3 reads AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY and AWS_DEFAULT_REGION itself.
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": _photo_bucket,
                "endpoint_url": env.str("PHOTO_S3_ENDPOINT_URL", default=None),
            },
        }
    }
else:
    STORAGES = {
        "default": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": env.str("PHOTO_DIRECTORY")},
        }
    }

# Sign-in

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Every refresh issues a new token, so this is the longest time a phone can stay offline.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
SIGN_IN_CODES_PER_ADDRESS_PER_15_MINUTES = 5
SIGN_IN_CODES_PER_ADDRESS_PER_DAY = 20
SIGN_IN_REQUESTS_PER_IP_PER_15_MINUTES = 3000

PASSKEY_WEB_ORIGINS = [PUBLIC_URL]
IOS_TEAM_ID = env.str("IOS_TEAM_ID", default="")
ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])

# Language and time

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español"), ("hi", "हिन्दी")]
LOCALE_PATHS = [BASE_DIR / "locale"]
TIME_ZONE = "UTC"

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["cordon.accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["cordon.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["cordon.common.renderers.FastJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "cordon.common.renderers.SingleRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "cordon.common.openapi.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "cordon.common.errors.handle_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Cordon API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline: many fields share the names "type" and "status".
    "POSTPROCESSING_HOOKS": [],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "cordon.common.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # Query strings hold search words, which can quote a report.
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
