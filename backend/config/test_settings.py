"""Settings for pytest, mypy and code generation: real PostgreSQL, everything else in memory."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///cordon")
os.environ.update(
    SECRET_KEY="test-only-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz",
    PUBLIC_URL="https://cordon.test",
    REDIS_URL="redis://unused.invalid",
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Cordon <no-reply@cordon.test>",
    PHOTO_DIRECTORY="unused",
)

from config.settings import *

ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1", "cordon.test"]
SECURE_SSL_REDIRECT = False

del DATABASES["default"]["OPTIONS"]["pool"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
