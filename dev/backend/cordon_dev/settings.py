"""The production settings with a stand-in for every service but PostgreSQL."""

import os
from pathlib import Path

os.environ.setdefault("DATABASE_URL", "postgres:///cordon")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("PHOTO_DIRECTORY", str(Path(__file__).resolve().parents[2] / ".data/photos"))
os.environ.update(
    SECRET_KEY="development-only-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz",
    REDIS_URL="redis://unused.invalid",
    EMAIL_URL="consolemail://",
    DEFAULT_FROM_EMAIL="Cordon <no-reply@cordon.test>",
)

from config.settings import *

ALLOWED_HOSTS = [*ALLOWED_HOSTS, "localhost", "127.0.0.1"]
INSTALLED_APPS = [*INSTALLED_APPS, "cordon_dev"]
ROOT_URLCONF = "cordon_dev.urls"

# The browser preview is served from another port. A phone sends no Origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match", "cache-control"]
CORS_EXPOSE_HEADERS = ["etag", "content-disposition", "retry-after"]
PASSKEY_WEB_ORIGINS = ["http://localhost:8081", "http://localhost:8181"]

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
EMAIL_BACKEND = "cordon_dev.mail.RecordingEmailBackend"
PUSH_GATEWAY = "cordon_dev.fake_push_gateway.FakePushGateway"
STORAGES["default"]["BACKEND"] = "cordon_dev.storage.FailingStorage"

# Sample data is not secret, so tracebacks keep their messages.
del LOGGING["formatters"]["plain"]["class"]

# Developers switch between the test logins all day.
SIGN_IN_CODES_PER_ADDRESS_PER_15_MINUTES = 100
SIGN_IN_CODES_PER_ADDRESS_PER_DAY = 2000
