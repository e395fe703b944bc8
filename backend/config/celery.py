import os
from typing import Any

from celery import Celery
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

SLA_JOB_INTERVAL_SECONDS = 300
DELIVERY_RETRY_INTERVAL_SECONDS = 10
REDIS_TIMEOUT_SECONDS = 5


def build_schedule_entry(task_name: str, interval_seconds: int) -> dict[str, Any]:
    # Each task reads all due work from the database, so a run that missed its turn can expire.
    return {
        "task": task_name,
        "schedule": interval_seconds,
        "options": {"expires": interval_seconds},
    }


def build_defaults() -> dict[str, Any]:
    return {
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.REDIS_KEY_PREFIX}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "beat_schedule": {
            "sla-job": build_schedule_entry(
                "cordon.escalations.tasks.check_sla_timers", SLA_JOB_INTERVAL_SECONDS
            ),
            "push-retries": build_schedule_entry(
                "cordon.notifications.tasks.deliver_pushes", DELIVERY_RETRY_INTERVAL_SECONDS
            ),
            "email-retries": build_schedule_entry(
                "cordon.notifications.tasks.deliver_emails", DELIVERY_RETRY_INTERVAL_SECONDS
            ),
        },
    }


app = Celery("cordon", task_cls="cordon.common.tasks:RedactingTask")
# Other threads, such as the publisher's, resolve current_app to the default app.
app.set_default()
app.config_from_object("django.conf:settings", namespace="CELERY")
app.add_defaults(build_defaults)
app.autodiscover_tasks()
