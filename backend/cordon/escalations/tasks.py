from typing import Any

from celery import shared_task
from celery.signals import beat_init

from cordon.escalations.services import run_sla_job


@shared_task
def check_sla_timers() -> None:
    run_sla_job()


@beat_init.connect
def check_sla_timers_at_start_up(**kwargs: Any) -> None:
    """Beat alone would wait a whole interval before its first run."""
    check_sla_timers.delay()
