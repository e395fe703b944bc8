"""The production ASGI application, plus a timer thread in place of Celery beat."""

import logging
import threading
import time

from django.db import connection

from config.asgi import application
from config.celery import SLA_JOB_INTERVAL_SECONDS
from cordon.escalations.services import run_sla_job

__all__ = ["application"]

logger = logging.getLogger(__name__)


def run_sla_timer() -> None:
    while True:
        try:
            run_sla_job()
        except Exception:
            logger.exception("The SLA job failed")
        connection.close()
        time.sleep(SLA_JOB_INTERVAL_SECONDS)


threading.Thread(target=run_sla_timer, daemon=True).start()
